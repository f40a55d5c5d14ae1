- headword: tu patere legem quam ipse fecisti
  kind: maxim
  domain: administrative
  minLevel: 6
  plain: Celui qui a fixé une règle doit lui-même la respecter tant qu'il ne l'a pas changée.
  licence: Subis la loi que tu as toi-même faite. Une autorité est liée par ses propres règlements et ne peut y déroger par une décision individuelle.
  variants: [patere legem quam ipse fecisti]
  related: [principe de légalité]
- headword: delegatus delegare non potest
  kind: maxim
  domain: administrative
  minLevel: 6
  plain: Celui à qui l'on a confié un pouvoir ne peut pas le confier à son tour à quelqu'un d'autre.
  licence: Qui a reçu une compétence d'autrui ne peut la transmettre. La subdélégation est en principe irrégulière, à moins qu'un texte ne l'autorise.
  related: [délégation de pouvoir]
- headword: utilitas publica praeferenda est privatorum contractibus
  kind: maxim
  domain: administrative
  minLevel: 7
  plain: Ce qui sert à tous passe avant les accords conclus entre des particuliers.
  licence: L'intérêt de la collectivité doit être préféré aux conventions des particuliers. La formule, d'origine romaine, exprime la primauté de l'intérêt général sur les engagements privés.
  related: [intérêt général, ordre public]
- headword: arrêté
  domain: administrative
  minLevel: 3
  plain: Décision écrite d'un ministre, d'un préfet ou d'un maire, par exemple pour interdire de stationner dans une rue.
  licence: Acte administratif unilatéral, réglementaire ou individuel, émanant notamment d'un ministre, d'un préfet ou d'un exécutif local. Il doit respecter les lois et les décrets.
  contrasts: [décret]
  related: [acte administratif unilatéral, règlement]
- headword: tribunal administratif
  domain: administrative
  minLevel: 3
  plain: Première juridiction à saisir pour contester une décision d'une mairie, d'une préfecture ou d'un autre service public.
  licence: Juridiction de droit commun, en premier ressort, des litiges relevant du droit public. Créée en 1953, elle a un ressort couvrant généralement plusieurs départements.
  articles: [cja L211-1]
  contrasts: [cour administrative d'appel]
  related: [juge administratif, conseil de préfecture]
- headword: cour administrative d'appel
  domain: administrative
  minLevel: 4
  plain: Juridiction qui rejuge un conflit avec un service public lorsque l'une des parties conteste le premier jugement.
  licence: Juridiction du second degré créée par la loi du 31 décembre 1987 pour décharger le Conseil d'État. Ses arrêts peuvent être déférés à celui-ci par un pourvoi en cassation.
  articles: [cja L211-2]
  acronym: CAA
  contrasts: [tribunal administratif]
  related: [juge administratif, appel]
- headword: juge administratif
  domain: administrative
  minLevel: 3
  plain: Magistrat qui tranche les conflits entre les personnes et l'État, les communes ou les autres services publics.
  licence: Toute juridiction de l'ordre que coiffe le Conseil d'État, chargée de contrôler les actes de la puissance publique et de statuer sur sa responsabilité. Son indépendance a valeur constitutionnelle.
  related: [tribunal administratif, cour administrative d'appel, Conseil d'État]
- headword: déféré préfectoral
  domain: administrative
  minLevel: 5
  plain: Recours par lequel le représentant de l'État demande au juge d'annuler une décision locale qu'il estime illégale.
  licence: Recours par lequel le représentant de l'État soumet au tribunal administratif un acte d'une collectivité territoriale, dans les deux mois de sa transmission. Il peut être assorti d'une demande de suspension.
  articles: [cgct L2131-6]
  related: [contrôle de légalité, recours pour excès de pouvoir]
- headword: rapporteur public
  domain: administrative
  minLevel: 5
  plain: Magistrat qui, dans un procès contre l'administration, expose à l'audience la solution qu'il recommande, sans participer à la décision.
  licence: Membre de la juridiction administrative qui présente à l'audience, en toute indépendance, ses conclusions sur l'affaire. Ainsi nommé depuis 2009, il n'est pas une partie et ne vote pas.
  articles: [cja L7]
  contrasts: [ministère public]
  related: [commissaire du gouvernement]
- headword: commissaire du gouvernement
  domain: administrative
  minLevel: 5
  plain: Ancien nom du magistrat qui donnait son avis indépendant dans les procès contre l'administration.
  licence: Appellation, jusqu'en 2009, du membre des juridictions administratives chargé de conclure à l'audience. Sa participation au délibéré avait été condamnée par la Cour européenne (Kress, 2001).
  otherSenses: [{ domain: administrative, text: "Représentant de l'État auprès d'un organisme qu'il contrôle ou devant le juge de l'expropriation." }]
  related: [rapporteur public]
- headword: requérant
  domain: administrative
  minLevel: 4
  plain: Personne qui s'adresse à un juge, notamment pour contester une décision de l'administration.
  licence: Auteur d'un recours, en particulier devant une juridiction administrative ou européenne. Il doit avoir la capacité d'agir et justifier d'un intérêt lui donnant qualité.
  related: [demandeur, recours pour excès de pouvoir]
- headword: dualisme juridictionnel
  domain: administrative
  minLevel: 5
  plain: Existence de deux familles de tribunaux, l'une pour les affaires privées et pénales, l'autre pour les conflits avec l'administration.
  licence: Organisation de la justice en deux ordres, judiciaire et administratif, ayant chacun sa cour suprême. Elle procède de la séparation des autorités posée par la loi des 16 et 24 août 1790.
  synonyms: [dualité de juridictions]
  related: [Tribunal des conflits, juge administratif]
- headword: justice retenue
  domain: administrative
  minLevel: 5
  plain: Ancien système où le chef de l'État tranchait lui-même certains litiges, ses conseillers ne faisant que proposer une solution.
  licence: Système dans lequel le souverain statue lui-même, sur l'avis de son conseil. Pratiqué sous l'Ancien Régime, il a régi le contentieux administratif jusqu'en 1872, hormis sous la Deuxième République.
  contrasts: [justice déléguée]
  related: [Conseil d'État]
- headword: justice déléguée
  domain: administrative
  minLevel: 5
  plain: Système où les juges décident eux-mêmes, au nom du souverain ou du peuple, sans attendre l'accord du chef de l'État.
  licence: Système dans lequel une juridiction statue par ses propres décisions, sans approbation de l'exécutif. Le Conseil d'État en bénéficie définitivement depuis la loi du 24 mai 1872.
  contrasts: [justice retenue]
  related: [Conseil d'État]
- headword: théorie du ministre-juge
  domain: administrative
  minLevel: 5
  plain: Ancienne règle qui obligeait à faire d'abord trancher son litige avec l'administration par un membre du Gouvernement.
  licence: Conception faisant du membre du Gouvernement compétent la juridiction administrative de droit commun en premier ressort. Le Conseil d'État l'a abandonnée par l'arrêt Cadot de 1889.
  related: [justice retenue, Conseil d'État]
- headword: mémoire en défense
  domain: administrative
  minLevel: 5
  plain: Document écrit dans lequel celui qui est attaqué devant le juge, souvent l'administration, répond aux arguments de son adversaire.
  licence: Écrit par lequel la partie adverse répond à la requête. Si elle n'en produit aucun malgré une mise en demeure, elle est réputée acquiescer aux faits exposés.
  articles: [cja R612-6]
  related: [requérant, principe du contradictoire]
- headword: considérant
  domain: administrative
  minLevel: 5
  plain: Paragraphe d'une décision du Conseil d'État ou du Conseil constitutionnel qui expose une étape de son raisonnement.
  licence: Alinéa des motifs d'une décision du juge administratif ou constitutionnel, nommé d'après le mot qui l'ouvrait. Le style direct a remplacé cette rédaction, mais le terme reste employé.
  related: [attendu, arrêt de principe]
- headword: conflit positif
  domain: administrative
  minLevel: 5
  plain: Procédure par laquelle le préfet conteste qu'un tribunal ordinaire puisse juger une affaire qui concerne l'administration.
  licence: Procédure par laquelle le préfet dénie la compétence d'une juridiction judiciaire saisie et, si elle la maintient, porte la question devant le juge répartiteur par un arrêté.
  contrasts: [conflit négatif]
  related: [Tribunal des conflits, déclinatoire de compétence]
- headword: conflit négatif
  domain: administrative
  minLevel: 5
  plain: Situation où les deux familles de tribunaux refusent tour à tour de juger une affaire, chacune la renvoyant à l'autre.
  licence: Double déclaration d'incompétence des ordres judiciaire et administratif sur un même litige. Pour la prévenir, la seconde juridiction saisie doit renvoyer la question au Tribunal des conflits.
  contrasts: [conflit positif]
  related: [Tribunal des conflits]
- headword: déclinatoire de compétence
  domain: administrative
  minLevel: 6
  plain: Écrit par lequel le préfet demande à un tribunal ordinaire de renoncer à juger une affaire relevant de l'administration.
  licence: Mémoire motivé par lequel le préfet invite une juridiction judiciaire à se dessaisir. Son rejet lui permet d'élever le conflit. En procédure civile, l'expression désigne l'exception soulevée par une partie.
  related: [conflit positif, exception d'incompétence]
- headword: emprise irrégulière
  domain: administrative
  minLevel: 6
  plain: Occupation sans droit d'un terrain ou d'un bâtiment privé par l'administration, par exemple pour y poser un poteau.
  licence: Dépossession d'une propriété immobilière privée opérée par l'administration sans titre valable. Depuis 2013, son indemnisation relève du juge administratif, sauf extinction du droit de propriété.
  related: [voie de fait, ouvrage public]
- headword: recours gracieux
  domain: administrative
  minLevel: 4
  plain: Demande adressée à celui qui a pris une décision administrative pour qu'il accepte de la changer.
  licence: Réclamation portée devant l'auteur même d'une décision afin qu'il la retire, l'abroge ou la modifie. Formée dans le délai contentieux, elle l'interrompt en principe.
  articles: [crpa L410-1]
  contrasts: [recours hiérarchique]
  related: [recours administratif préalable obligatoire]
- headword: recours hiérarchique
  domain: administrative
  minLevel: 4
  plain: Demande adressée au chef de celui qui a pris une décision administrative, pour qu'il l'annule ou la corrige.
  licence: Réclamation portée devant le supérieur de l'auteur d'une décision. Ouverte même sans texte, elle peut invoquer la légalité comme l'opportunité.
  articles: [crpa L410-1]
  contrasts: [recours gracieux]
  related: [pouvoir hiérarchique]
- headword: recours administratif préalable obligatoire
  domain: administrative
  minLevel: 5
  plain: Réclamation qu'il faut, dans certains domaines, présenter au service concerné avant d'avoir le droit de saisir le juge.
  licence: Contestation d'une décision qu'un texte impose de porter devant l'administration avant toute saisine du juge, à peine d'irrecevabilité. La réponse se substitue à la décision initiale.
  articles: [crpa L412-7]
  acronym: RAPO
  related: [recours gracieux, recours hiérarchique, règle de la décision préalable]
- headword: délai de recours contentieux
  domain: administrative
  minLevel: 5
  plain: Temps dont on dispose, en général deux mois, pour contester une décision de l'administration devant le juge.
  licence: Période, en principe de deux mois à compter de la publication ou de la notification d'un acte, pendant laquelle le juge administratif peut être saisi. La notification doit la mentionner.
  articles: [cja R421-1, cja R421-5]
  related: [connaissance acquise, forclusion]
- headword: décision implicite de rejet
  domain: administrative
  minLevel: 5
  plain: Refus que l'on déduit du silence de l'administration, lorsqu'elle laisse une demande sans réponse pendant un certain temps.
  licence: Refus réputé né du silence gardé sur une demande, généralement pendant deux mois. Devenu l'exception en droit, il reste la règle pour les réclamations, les demandes financières et celles des agents.
  articles: [crpa L231-4, cja R421-2]
  contrasts: [décision implicite d'acceptation]
  related: [règle de la décision préalable]
- headword: décision implicite d'acceptation
  domain: administrative
  minLevel: 5
  plain: Accord que l'on obtient automatiquement lorsque l'administration ne répond pas à une demande dans le temps prévu.
  licence: Accord réputé né du silence gardé pendant deux mois sur une demande. Érigé en principe par la loi du 12 novembre 2013, il connaît de très nombreuses exceptions.
  articles: [crpa L231-1]
  contrasts: [décision implicite de rejet]
  related: [acte créateur de droits]
- headword: retrait d'une décision
  domain: administrative
  minLevel: 5
  plain: Fait, pour l'administration, d'effacer un de ses actes comme s'il n'avait jamais existé.
  licence: Anéantissement rétroactif d'un acte par l'administration elle-même. S'il a créé des droits, il n'est en principe possible que pour illégalité et dans les quatre mois de son édiction.
  articles: [crpa L240-1, crpa L242-1]
  contrasts: [abrogation]
  related: [acte créateur de droits]
- headword: faire grief
  kind: verb
  domain: administrative
  minLevel: 5
  plain: Avoir, pour un acte de l'administration, assez de conséquences sur quelqu'un pour pouvoir être contesté devant le juge.
  licence: Produire, en parlant d'un acte administratif, des effets suffisants sur une situation pour ouvrir un recours contentieux. Tel n'est pas le cas des mesures préparatoires ou d'ordre intérieur.
  variants: [acte faisant grief]
  related: [recours pour excès de pouvoir, mesure d'ordre intérieur]
- headword: vice de forme
  domain: administrative
  minLevel: 4
  plain: Défaut dans la présentation d'un acte, comme l'oubli de la signature ou des explications obligatoires.
  licence: Irrégularité affectant la présentation extérieure d'un acte, telle l'absence de motivation, de signature ou de contreseing. Seule l'omission d'une exigence substantielle entraîne l'annulation.
  otherSenses: [{ domain: procedure, text: "Inobservation d'une formalité d'un acte de procédure, qui n'emporte nullité que sur la preuve d'un grief." }]
  contrasts: [détournement de pouvoir]
  related: [légalité externe, vice de procédure]
- headword: vice de procédure
  domain: administrative
  minLevel: 4
  plain: Erreur commise dans les étapes à suivre avant une décision, par exemple l'oubli d'un avis obligatoire.
  licence: Irrégularité commise dans l'élaboration d'un acte, telle l'omission d'une consultation. Elle ne l'entache que si elle a pu influer sur son sens ou a privé l'intéressé d'une garantie (CE, Danthony, 2011).
  contrasts: [erreur de fait]
  related: [légalité externe, vice de forme]
- headword: détournement de procédure
  domain: administrative
  minLevel: 6
  plain: Fait, pour l'administration, d'emprunter une voie prévue pour autre chose afin d'éviter des formalités plus contraignantes.
  licence: Utilisation délibérée d'une voie juridique à la place de celle qui s'imposait, afin d'éluder des formalités ou des garanties. Elle entraîne l'annulation de l'acte.
  related: [détournement de pouvoir]
- headword: substitution de motifs
  domain: administrative
  minLevel: 6
  plain: Remplacement, pendant le procès, de la mauvaise raison donnée à une décision par une bonne, ce qui évite son annulation.
  licence: Technique par laquelle le juge, à la demande de l'administration, maintient une décision sur une justification nouvelle qui existait à sa date. Le requérant ne doit perdre aucune garantie procédurale (CE, Hallal, 2004).
  related: [substitution de base légale, neutralisation des motifs]
- headword: substitution de base légale
  domain: administrative
  minLevel: 6
  plain: Fait, pour le juge, de sauver une décision appuyée sur le mauvais texte en la rattachant au bon.
  licence: Technique par laquelle le juge, même d'office, rattache une décision à un autre texte que celui visé, conférant le même pouvoir d'appréciation. L'intéressé doit avoir bénéficié des garanties correspondantes (CE, El Bahi, 2003).
  related: [substitution de motifs]
- headword: neutralisation des motifs
  domain: administrative
  minLevel: 7
  plain: Fait, pour le juge, d'ignorer une mauvaise raison donnée à une décision lorsque les autres suffisent à la justifier.
  licence: Technique consistant à maintenir un acte reposant sur plusieurs justifications, dont une illégale, si l'administration aurait décidé de même au vu des seules autres (CE, Dame Perrot, 1968).
  related: [substitution de motifs]
- headword: injonction
  domain: administrative
  minLevel: 5
  plain: Ordre donné par un juge ou une autorité de faire quelque chose de précis, ou de cesser de le faire.
  licence: Ordre d'adopter un comportement déterminé, adressé notamment par un juge à une partie. Depuis 1995, le juge administratif peut en adresser à l'administration, sous astreinte, pour l'exécution de ses décisions.
  articles: [cja L911-1, cja L911-3]
  related: [astreinte]
- headword: avis conforme
  domain: administrative
  minLevel: 5
  plain: Opinion qu'une autorité doit demander avant de décider, et dont elle n'a pas le droit de s'écarter.
  licence: Position d'un organisme consulté qui lie l'autorité compétente, laquelle ne peut agir qu'en la suivant. Il associe cet organisme à l'exercice même de la compétence.
  related: [compétence liée, vice de procédure]
- headword: agrément
  domain: administrative
  minLevel: 5
  plain: Accord officiel reconnaissant qu'une personne ou un organisme présente les garanties voulues pour exercer une activité ou obtenir un avantage.
  licence: Décision par laquelle l'administration, après vérification de conditions, habilite une personne à exercer une activité ou lui ouvre un régime de faveur.
  otherSenses: [{ domain: business, text: "Accord donné par les associés ou par un organe social à l'entrée d'un nouvel associé." }]
  related: [décision individuelle, clause d'agrément]
- headword: délégation de pouvoir
  domain: administrative
  minLevel: 5
  plain: Transfert par une autorité d'une partie de ses attributions à une autre, qui décide désormais à sa place.
  licence: Transfert de compétence consenti au titulaire d'une fonction, qui dessaisit son auteur et survit aux changements de personnes. Il doit être autorisé par un texte, partiel et publié.
  otherSenses: [{ domain: criminal, text: "Transfert par un chef d'entreprise d'une mission, et de la responsabilité pénale associée, à un préposé ayant la compétence, l'autorité et les moyens nécessaires." }]
  synonyms: [délégation de compétence]
  contrasts: [délégation de signature]
  related: [delegatus delegare non potest]
- headword: délégation de signature
  domain: administrative
  minLevel: 5
  plain: Permission donnée par un responsable à un collaborateur de prendre certains actes en son nom, sans perdre le droit de décider lui-même.
  licence: Habilitation nominative d'un subordonné à prendre des actes au nom d'une autorité, qui n'est pas dessaisie. Elle cesse en principe lorsque l'un ou l'autre quitte ses fonctions.
  contrasts: [délégation de pouvoir]
  related: [pouvoir hiérarchique]
- headword: faisceau d'indices
  domain: administrative
  minLevel: 5
  plain: Méthode du juge qui rassemble plusieurs signes, insuffisants chacun pris seul, pour en tirer une conclusion.
  licence: Méthode de qualification ou de preuve reposant sur la convergence de plusieurs éléments dont aucun n'est décisif. Elle sert notamment à reconnaître un service public géré par une personne privée.
  related: [qualification, présomption judiciaire]
- headword: ampliation
  domain: administrative
  minLevel: 6
  plain: Copie officielle d'une décision de l'administration, remise à la personne concernée tandis que l'original reste dans le service.
  licence: Double d'un acte administratif, certifié conforme par un agent habilité et destiné à sa notification ou à son exécution. La signature de l'auteur ne figure nécessairement que sur l'original.
  related: [arrêté]
- headword: décision individuelle
  domain: administrative
  minLevel: 5
  plain: Acte de l'administration qui concerne une ou plusieurs personnes désignées par leur nom, comme une nomination ou un permis.
  licence: Acte administratif unilatéral visant un ou plusieurs destinataires nommément désignés. Il leur est opposable à compter de sa notification.
  articles: [crpa L221-8]
  synonyms: [acte individuel]
  contrasts: [acte réglementaire]
  related: [acte administratif unilatéral, acte créateur de droits]
- headword: décision d'espèce
  domain: administrative
  minLevel: 6
  plain: Acte de l'administration qui porte sur une opération précise, sans nommer personne et sans créer de règle générale.
  licence: Acte administratif ni réglementaire ni individuel, qui applique un régime préexistant à une situation particulière, comme une déclaration d'utilité publique ou le classement d'un site.
  contrasts: [acte réglementaire, décision individuelle]
  related: [acte administratif unilatéral]
- headword: acte créateur de droits
  domain: administrative
  minLevel: 5
  plain: Décision qui accorde à quelqu'un un avantage sur lequel l'administration ne peut plus revenir librement.
  licence: Décision individuelle conférant un avantage au maintien duquel son bénéficiaire peut prétendre. Son retrait et son abrogation sont strictement encadrés, sauf si elle a été obtenue par fraude.
  articles: [crpa L242-1]
  related: [décision individuelle, retrait d'une décision, droit acquis]
- headword: acte inexistant
  domain: administrative
  minLevel: 6
  plain: Décision si gravement illégale que le juge fait comme si elle n'avait jamais été prise.
  licence: Mesure entachée d'un vice d'une telle gravité qu'elle est déclarée nulle et non avenue. Elle ne crée aucun droit et peut être contestée sans délai (CE, Rosan Girard, 1957).
  related: [voie de fait, recours pour excès de pouvoir]
- headword: décision confirmative
  domain: administrative
  minLevel: 6
  plain: Réponse de l'administration qui ne fait que répéter un refus déjà définitif et ne permet donc pas de saisir le juge.
  licence: Acte réitérant une mesure antérieure devenue définitive, sans changement de droit ni de fait. Il ne rouvre pas le délai de recours.
  related: [délai de recours contentieux]
- headword: lignes directrices
  domain: administrative
  minLevel: 6
  plain: Orientations qu'une administration se donne pour traiter les dossiers de façon cohérente, tout en pouvant s'en écarter au cas par cas.
  licence: Critères généraux orientant l'exercice d'un pouvoir d'appréciation, auxquels il peut être dérogé pour un motif d'intérêt général ou une situation particulière. Elles s'appelaient directives (CE, Crédit foncier de France, 1970).
  related: [droit souple, circulaire]
- headword: privilège du préalable
  domain: administrative
  minLevel: 5
  plain: Pouvoir de l'administration de prendre des décisions qui s'imposent tout de suite, sans demander d'abord l'accord d'un juge.
  licence: Prérogative en vertu de laquelle les décisions administratives sont exécutoires par elles-mêmes, avant tout contrôle juridictionnel. Les recours n'ont donc pas, en principe, d'effet suspensif.
  articles: [cja L4]
  contrasts: [exécution d'office]
  related: [prérogative de puissance publique]
- headword: exécution d'office
  domain: administrative
  minLevel: 5
  plain: Emploi de la force par l'administration pour faire appliquer sa décision sans passer par un juge, comme une mise en fourrière.
  licence: Recours de l'administration à la contrainte matérielle sans autorisation juridictionnelle. Il n'est licite que si la loi le prévoit, en cas d'urgence ou faute d'autre voie de droit (TC, Saint-Just, 1902).
  contrasts: [privilège du préalable]
  related: [prérogative de puissance publique, voie de fait]
- headword: parallélisme des formes
  domain: administrative
  minLevel: 5
  plain: Idée qu'il faut, pour modifier ou supprimer un acte, suivre les mêmes étapes que pour le créer.
  licence: Règle selon laquelle, dans le silence des textes, un acte se modifie ou s'abroge suivant la procédure de son édiction. Elle est appliquée moins strictement que celle de l'identité d'auteur.
  related: [abrogation]
- headword: motivation des actes administratifs
  domain: administrative
  minLevel: 5
  plain: Obligation pour un service public d'expliquer par écrit les raisons de certaines décisions, surtout des refus et des sanctions.
  licence: Énoncé écrit des considérations de droit et de fait qui fondent une décision. Sans être générale, l'obligation vise de nombreuses mesures individuelles défavorables ou dérogatoires depuis 1979.
  articles: [crpa L211-2, crpa L211-5]
  related: [vice de forme]
- headword: document administratif
  domain: administrative
  minLevel: 5
  plain: Dossier, rapport ou fichier détenu par un service public, que chacun peut en principe demander à consulter.
  licence: Pièce produite ou reçue dans le cadre d'une mission de service public, quel qu'en soit le support. Une fois achevée, elle est communicable, sous réserve des secrets protégés.
  articles: [crpa L300-2]
  related: [Commission d'accès aux documents administratifs, données ouvertes]
- headword: Commission d'accès aux documents administratifs
  domain: administrative
  minLevel: 5
  plain: Organisme indépendant à saisir lorsqu'un service public refuse de communiquer un dossier ou un rapport.
  licence: Autorité indépendante créée en 1978, qui rend des avis sur les refus de communication de pièces détenues par les services publics. Sa saisine précède obligatoirement le recours contentieux.
  acronym: CADA
  related: [document administratif, autorité administrative indépendante]
- headword: données ouvertes
  domain: administrative
  minLevel: 4
  plain: Informations que les services publics mettent en ligne pour que tout le monde puisse les consulter et les réutiliser.
  licence: Informations publiques diffusées dans un format exploitable et librement réutilisables. La loi pour une République numérique de 2016 a fait de leur mise en ligne le principe.
  synonyms: [open data]
  related: [document administratif]
- headword: droit à l'erreur
  domain: administrative
  minLevel: 4
  plain: Possibilité de corriger sans être puni une première inexactitude commise de bonne foi dans une démarche administrative.
  licence: Faculté pour l'administré qui méconnaît une règle pour la première fois d'échapper à une sanction pécuniaire en régularisant sa situation. Créée en 2018, elle est exclue en cas de mauvaise foi ou de fraude.
  articles: [crpa L123-1]
  related: [sanction administrative, bonne foi]
- headword: changement de circonstances
  domain: administrative
  minLevel: 6
  plain: Évolution des faits ou des règles qui peut rendre illégale une décision pourtant correcte au départ.
  licence: Modification de la situation de droit ou de fait postérieure à un acte, qui oblige l'administration à abroger un règlement devenu illégal (CE, Despujol, 1930).
  otherSenses: [{ domain: constitutional, text: "Évolution qui permet de soumettre à nouveau au Conseil constitutionnel une disposition déjà déclarée conforme." }]
  articles: [crpa L243-2]
  related: [abrogation, imprévision]
- headword: légalité externe
  domain: administrative
  minLevel: 5
  plain: Respect des règles sur l'auteur d'une décision et sur la façon de la prendre, indépendamment de son contenu.
  licence: Cause juridique regroupant les moyens tirés de l'incompétence, du vice de procédure et du vice de forme. Après une annulation sur ce terrain, l'administration peut reprendre régulièrement la même mesure.
  contrasts: [légalité interne]
  related: [vice de forme, vice de procédure]
- headword: légalité interne
  domain: administrative
  minLevel: 5
  plain: Respect des règles sur le fond d'une décision, c'est-à-dire son contenu, ses raisons et son but.
  licence: Cause juridique regroupant les moyens relatifs au contenu, aux motifs et au but d'un acte. Elle couvre la violation de la règle, les erreurs de droit, de fait ou de qualification et le détournement de pouvoir.
  contrasts: [légalité externe]
  related: [erreur de fait, détournement de pouvoir]
- headword: erreur de fait
  domain: administrative
  minLevel: 5
  plain: Défaut d'une décision qui repose sur un événement qui ne s'est pas produit ou sur une information fausse.
  licence: Illégalité tenant à l'inexactitude matérielle des circonstances sur lesquelles l'administration s'est fondée. Le juge de l'excès de pouvoir la censure depuis l'arrêt Camino de 1916.
  contrasts: [erreur manifeste d'appréciation]
  related: [légalité interne, erreur]
- headword: qualification juridique des faits
  domain: administrative
  minLevel: 5
  plain: Opération qui consiste à vérifier si une situation réelle correspond bien au cas où un texte permet à l'administration d'agir.
  licence: Rattachement d'une situation concrète à la catégorie légale qui conditionne une décision administrative. Le juge de l'excès de pouvoir le contrôle depuis l'arrêt Gomel de 1914.
  related: [qualification, contrôle normal]
- headword: contrôle restreint
  domain: administrative
  minLevel: 5
  plain: Examen limité, dans lequel le juge ne sanctionne le choix de l'administration que s'il est grossièrement mauvais.
  licence: Degré d'examen où le juge ne censure l'appréciation des faits qu'en cas d'erreur manifeste. Il vérifie néanmoins légalité externe, exactitude matérielle, erreur de droit et but poursuivi.
  contrasts: [contrôle normal]
  related: [erreur manifeste d'appréciation, pouvoir discrétionnaire]
- headword: contrôle normal
  domain: administrative
  minLevel: 5
  plain: Examen complet, dans lequel le juge vérifie que les faits justifiaient bien la décision et sanctionne même une erreur légère.
  licence: Degré d'examen où le juge vérifie entièrement que les faits étaient de nature à justifier la décision, et censure toute erreur de qualification.
  synonyms: [entier contrôle]
  contrasts: [contrôle restreint]
  related: [qualification juridique des faits]
- headword: théorie du bilan
  domain: administrative
  minLevel: 5
  plain: Méthode par laquelle le juge compare les avantages et les inconvénients d'un projet, comme une autoroute, avant d'admettre des expropriations.
  licence: Méthode refusant l'utilité publique à une opération dont le coût et les inconvénients sont excessifs au regard de son intérêt (CE, Ville nouvelle Est, 1971).
  synonyms: [bilan coûts-avantages]
  related: [déclaration d'utilité publique, proportionnalité]
- headword: exception d'illégalité
  domain: administrative
  minLevel: 5
  plain: Argument qui consiste à contester une décision en montrant que le texte sur lequel elle s'appuie est lui-même contraire au droit.
  licence: Moyen tiré, contre une mesure d'application, de l'irrégularité de l'acte administratif qui la fonde. S'il est accueilli, cet acte est écarté du litige sans être annulé.
  related: [acte réglementaire, recours en appréciation de légalité]
- headword: moyen d'ordre public
  domain: administrative
  minLevel: 5
  plain: Argument si important que le juge doit le soulever lui-même, même si personne n'y a pensé.
  licence: Argument que le juge relève d'office et que les parties peuvent invoquer à tout stade, telle l'incompétence de l'auteur d'un acte. Il doit être soumis à la contradiction.
  articles: [cja R611-7]
  contrasts: [moyen inopérant]
  related: [ordre public]
- headword: moyen inopérant
  domain: administrative
  minLevel: 6
  plain: Argument qui, même s'il était exact, ne changerait rien à l'issue du procès.
  licence: Argument sans influence possible sur la solution du litige, par exemple parce qu'il invoque un texte inapplicable. Le juge l'écarte sans en examiner le bien-fondé.
  contrasts: [moyen d'ordre public]
  related: [compétence liée]
- headword: règle de la décision préalable
  domain: administrative
  minLevel: 5
  plain: Obligation d'obtenir d'abord une réponse de l'administration, même un refus silencieux, pour avoir quelque chose à contester devant le juge.
  licence: Condition de recevabilité imposant de diriger tout recours contre un acte exprès ou implicite de l'administration. La victime doit ainsi réclamer une indemnité pour lier le contentieux.
  articles: [cja R421-1]
  related: [décision implicite de rejet, recours administratif préalable obligatoire]
- headword: connaissance acquise
  domain: administrative
  minLevel: 6
  plain: Idée que le temps pour contester une décision commence dès qu'on a montré qu'on en était informé, même sans avis officiel.
  licence: Théorie faisant courir le délai de recours, malgré l'absence de publicité régulière, du jour où le requérant a manifestement su l'existence de l'acte. Son application est restrictive.
  related: [délai de recours contentieux]
- headword: référé mesures utiles
  domain: administrative
  minLevel: 6
  plain: Procédure rapide pour obtenir du juge administratif un ordre pratique, comme libérer un local public, sans bloquer aucune décision.
  licence: Procédure d'urgence subsidiaire permettant au juge administratif de prescrire toute disposition provisoire ou conservatoire qui ne fait obstacle à l'exécution d'aucune décision. Elle suppose l'absence de contestation sérieuse.
  articles: [cja L521-3]
  synonyms: [référé conservatoire]
  contrasts: [référé-suspension]
  related: [référé]
- headword: référé-constat
  domain: administrative
  minLevel: 6
  plain: Demande au juge administratif d'envoyer vite un expert noter des faits qui risquent de disparaître, comme les traces d'une inondation.
  licence: Procédure par laquelle le juge administratif désigne un expert pour relever sans délai des faits susceptibles de donner lieu à un litige, sans en apprécier les causes.
  articles: [cja R531-1]
  related: [référé]
- headword: recours en appréciation de légalité
  domain: administrative
  minLevel: 6
  plain: Question posée au juge administratif, au cours d'un procès civil, pour savoir si une décision publique est valable.
  licence: Instance ouverte sur question préjudicielle du juge judiciaire, par laquelle le juge administratif déclare un acte valide ou non, sans l'annuler.
  contrasts: [recours en interprétation]
  related: [question préjudicielle, exception d'illégalité]
- headword: recours en interprétation
  domain: administrative
  minLevel: 6
  plain: Demande faite au juge pour qu'il explique le sens d'une décision obscure, sans la modifier.
  licence: Action tendant à faire préciser par le juge administratif le sens d'un acte ou d'un jugement ambigu. Elle est formée sur renvoi judiciaire ou, directement, en cas de litige né et actuel.
  contrasts: [recours en appréciation de légalité]
  related: [question préjudicielle]
- headword: sursis à exécution
  domain: administrative
  minLevel: 6
  plain: Mesure qui empêche d'appliquer un jugement tant que la juridiction supérieure ne s'est pas prononcée.
  licence: Suspension des effets d'un jugement, ordonnée par le juge administratif d'appel ou de cassation. Avant la réforme de 2000, l'expression désignait aussi la suspension des actes administratifs.
  articles: [cja R811-15, cja R821-5]
  related: [référé-suspension]
- headword: modulation des effets d'une annulation
  domain: administrative
  minLevel: 6
  plain: Possibilité pour le juge de ne faire disparaître un acte illégal que pour l'avenir, afin d'éviter un trop grand désordre.
  licence: Pouvoir exceptionnel du juge de limiter ou de différer la disparition rétroactive d'un acte illégal, lorsqu'elle aurait des conséquences manifestement excessives (CE, Association AC !, 2004).
  related: [sécurité juridique, recours pour excès de pouvoir]
- headword: section du contentieux
  domain: administrative
  minLevel: 5
  plain: Partie du Conseil d'État qui juge les litiges, tandis que les autres conseillent le Gouvernement.
  licence: Composante du Conseil d'État chargée de la fonction juridictionnelle et divisée en chambres. Le nom désigne aussi sa formation de jugement réservée aux questions de droit délicates.
  related: [Conseil d'État, assemblée du contentieux]
- headword: assemblée du contentieux
  domain: administrative
  minLevel: 5
  plain: Réunion des plus hauts membres du Conseil d'État pour juger les affaires les plus importantes.
  licence: Formation de jugement la plus solennelle du Conseil d'État, présidée par son vice-président. Elle tranche les affaires d'une portée juridique ou politique exceptionnelle.
  articles: [cja R122-20]
  related: [Conseil d'État, section du contentieux]
- headword: maître des requêtes
  domain: administrative
  minLevel: 6
  plain: Membre du Conseil d'État de rang intermédiaire, qui étudie les dossiers et prépare les décisions ou les avis.
  licence: Titulaire du grade précédant celui de conseiller d'État, qui exerce notamment les fonctions de rapporteur ou de rapporteur public. Le titre vient de l'Ancien Régime.
  related: [Conseil d'État]
- headword: recueil Lebon
  domain: administrative
  minLevel: 5
  plain: Collection de livres où sont publiées chaque année les décisions les plus importantes du Conseil d'État.
  licence: Publication de référence de la jurisprudence administrative, remontant à 1821. Une décision y est reproduite, seulement mentionnée aux tables ou reste inédite, selon son importance.
  related: [Conseil d'État, jurisprudence]
- headword: responsabilité pour risque
  domain: administrative
  minLevel: 5
  plain: Obligation pour l'administration d'indemniser les victimes d'un danger qu'elle a créé, même si elle n'a rien fait de mal.
  licence: Régime d'indemnisation sans faute fondé sur le danger spécial créé par une chose, une méthode ou une situation imputable à l'administration (CE, Regnault-Desroziers, 1919).
  related: [responsabilité sans faute, théorie du risque, collaborateur occasionnel du service public]
- headword: égalité devant les charges publiques
  domain: administrative
  minLevel: 5
  plain: Principe selon lequel personne ne doit supporter, plus que sa juste part, les sacrifices imposés pour le bien de tous.
  licence: Principe de juste répartition des sacrifices imposés dans l'intérêt général. Sa rupture engage sans faute l'administration en cas de préjudice grave et spécial (CE, Couitéas, 1923).
  articles: [ddhc 13]
  related: [principe d'égalité, responsabilité sans faute, préjudice anormal et spécial]
- headword: responsabilité du fait des lois
  domain: administrative
  minLevel: 5
  plain: Obligation pour l'État de dédommager, dans de rares cas, ceux à qui un texte voté par le Parlement cause un tort.
  licence: Obligation pour l'État de réparer les dommages causés par le législateur. Admise sans faute pour un préjudice grave et spécial (CE, La Fleurette, 1938), elle couvre aussi les textes inconventionnels ou déclarés inconstitutionnels.
  related: [responsabilité sans faute, égalité devant les charges publiques]
- headword: préjudice anormal et spécial
  domain: administrative
  minLevel: 5
  plain: Tort particulièrement lourd qui ne frappe que quelques personnes, et que l'administration doit réparer même sans avoir commis de faute.
  licence: Dommage excédant par sa gravité les aléas ordinaires et n'atteignant qu'un nombre limité de victimes. Il conditionne l'indemnisation pour rupture d'égalité devant les charges publiques.
  variants: [préjudice grave et spécial]
  related: [préjudice, égalité devant les charges publiques]
- headword: collaborateur occasionnel du service public
  domain: administrative
  minLevel: 5
  plain: Personne qui aide ponctuellement l'administration, par exemple en secourant un baigneur, et doit être indemnisée si elle se blesse.
  licence: Particulier apportant un concours effectif à une mission d'intérêt général, sur demande, avec l'accord de l'administration ou dans l'urgence. Ses dommages sont réparés sans faute (CE, Commune de Saint-Priest-la-Plaine, 1946).
  related: [responsabilité sans faute, responsabilité pour risque]
- headword: défaut d'entretien normal
  domain: administrative
  minLevel: 5
  plain: Mauvais état ou manque de signalisation d'une route ou d'un équipement public, qui oblige à indemniser l'usager accidenté.
  licence: Carence présumée du maître d'un ouvrage public, qui fonde l'indemnisation de l'usager. L'administration s'exonère en prouvant ses diligences, la faute de la victime ou la force majeure.
  related: [dommage de travaux publics, ouvrage public]
- headword: dommage de travaux publics
  domain: administrative
  minLevel: 5
  plain: Tort causé par un chantier de l'administration ou par un équipement collectif, comme une route ou un barrage.
  licence: Préjudice né d'un chantier d'utilité générale, ou de l'existence ou du fonctionnement d'un ouvrage affecté à celle-ci. Le tiers est indemnisé sans faute, l'usager sur présomption de faute.
  related: [travail public, ouvrage public, défaut d'entretien normal]
- headword: cumul de fautes
  domain: administrative
  minLevel: 5
  plain: Situation où un dommage vient de deux erreurs différentes, l'une propre à un agent, l'autre due à son administration.
  licence: Concours de deux faits distincts, l'un personnel à l'agent et l'autre imputable au service, dans la production d'un même dommage. La victime peut tout réclamer à l'administration (CE, Anguet, 1911).
  contrasts: [cumul de responsabilités]
  related: [faute de service, faute personnelle]
- headword: cumul de responsabilités
  domain: administrative
  minLevel: 5
  plain: Situation où une seule faute, propre à un agent mais liée à son travail, permet aussi de se faire indemniser par l'administration.
  licence: Obligation de l'administration de répondre, à côté de son agent, d'une unique faute personnelle non dépourvue de lien avec le service (CE, Lemonnier, 1918 ; Mimeur, 1949).
  contrasts: [cumul de fautes]
  related: [faute personnelle, action récursoire]
- headword: prescription quadriennale
  domain: administrative
  minLevel: 6
  plain: Règle qui efface les dettes de l'État et des collectivités si on ne les réclame pas dans les quatre ans.
  licence: Extinction des créances sur les personnes publiques dotées d'un comptable public, quatre ans après le premier jour de l'année suivant l'acquisition des droits. Elle résulte de la loi du 31 décembre 1968.
  related: [prescription extinctive]
