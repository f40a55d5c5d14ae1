- headword: collectivité territoriale
  domain: administrative
  minLevel: 3
  plain: Partie du pays, comme une commune ou une région, qui gère ses propres affaires grâce à des élus et à un budget.
  licence: Personne morale de droit public distincte de l'État, qui s'administre librement par un conseil élu dans un ressort géographique déterminé. Elle dispose de compétences, de ressources et d'un pouvoir réglementaire.
  master: "Personne publique décentralisée à assise géographique, dont la Constitution garantit la libre administration. Elle n'a pas la compétence de sa compétence : la loi fixe ses attributions. La révision de 2003 a consacré l'expérimentation, l'autonomie financière et l'interdiction de toute tutelle de l'une sur l'autre."
  articles: [const 72, const 72-2]
  synonyms: [collectivité locale]
  contrasts: [établissement public]
  related: [décentralisation, commune, personne publique]
- headword: droit administratif
  domain: administrative
  minLevel: 4
  plain: Ensemble des règles qui organisent les services de l'État et des collectivités, ainsi que leurs relations avec les habitants.
  licence: Branche du droit public régissant l'organisation, l'action et le contrôle des services de l'exécutif et des collectivités. Distinct du droit privé, il est appliqué principalement par un ordre de juridiction propre.
  master: Corps de règles autonome, fait de prérogatives et de sujétions, qui gouverne l'action de l'administration (TC, Blanco, 1873). Les écoles du service public (Duguit) et de la puissance publique (Hauriou) s'en sont disputé le critère. D'origine jurisprudentielle, il est aujourd'hui largement écrit, constitutionnalisé et européanisé.
  related: [droit public, juge administratif, administration]
- headword: préfet
  domain: administrative
  minLevel: 2
  plain: Personne nommée pour représenter l'État dans un département ou une région et y faire respecter les lois.
  licence: Représentant de l'État et de chaque membre du Gouvernement dans le département ou la région. Nommé par décret en Conseil des ministres, il dirige les services déconcentrés et veille à l'ordre public.
  master: Autorité déconcentrée de droit commun, créée par la loi du 28 pluviôse an VIII et révocable à la discrétion du Gouvernement. Privé en 1982 de l'exécutif départemental et de la tutelle, il conserve la police administrative, la direction des services de l'État et le contrôle de légalité.
  articles: [const 72]
  contrasts: [maire]
  related: [déconcentration, sous-préfet, préfet de police]
- headword: maire
  domain: administrative
  minLevel: 1
  plain: Personne élue pour diriger une ville ou un village, et qui célèbre les mariages.
  licence: Organe exécutif de la commune, élu par le conseil municipal en son sein pour six ans. Il détient le pouvoir de police et agit aussi au nom de l'État, notamment pour l'état civil.
  master: Exécutif communal qui est aussi agent de l'État, par dédoublement fonctionnel. Il exécute les délibérations, dirige les services et exerce en propre la police municipale. Pour l'État, il agit sous l'autorité du préfet ou, comme officier d'état civil et de police judiciaire, sous celle du procureur.
  articles: [cgct L2122-21, cgct L2212-1]
  contrasts: [préfet]
  related: [commune, conseil municipal, adjoint au maire]
- headword: commune
  domain: administrative
  minLevel: 1
  plain: Ville ou village, avec son territoire, son maire et ses conseillers élus par les habitants.
  licence: Collectivité territoriale de base, administrée par un conseil municipal et un maire. Elle bénéficie de la clause générale de compétence et prend notamment en charge les écoles primaires et la voirie locale.
  master: Collectivité de proximité, instituée en 1789 et organisée par la loi du 5 avril 1884, qui sert aussi de circonscription à l'État. Après l'échec des fusions de 1971, son émiettement est corrigé par l'intercommunalité, au prix d'un transfert de ses compétences les plus importantes.
  articles: [const 72, cgct L2121-29]
  contrasts: [département]
  related: [collectivité territoriale, maire, commune nouvelle]
- headword: fonctionnaire
  domain: administrative
  minLevel: 3
  plain: Personne recrutée durablement, souvent par concours, pour travailler au service de l'État, d'une collectivité ou d'un hôpital public.
  licence: Agent public nommé dans un emploi permanent et titularisé dans un grade de la hiérarchie administrative. Sa situation relève d'un statut fixé par les lois et règlements.
  master: "Agent titulaire d'un grade, placé dans une situation légale et réglementaire : il n'a aucun droit acquis au maintien de son statut. Les garanties de carrière, la liberté d'opinion et le droit syndical ont pour contrepartie les obligations de neutralité, de probité et d'obéissance."
  contrasts: [agent contractuel]
  related: [agent public, fonction publique, titularisation]
- headword: intérêt général
  domain: administrative
  minLevel: 3
  plain: Ce qui est bon pour la société tout entière, au-delà des avantages que chacun recherche pour soi.
  licence: Finalité d'utilité collective qui justifie l'action des personnes publiques et leurs prérogatives. Il peut fonder des restrictions proportionnées aux libertés et des dérogations à l'égalité.
  master: Finalité qui fonde et limite l'action publique. Notion fonctionnelle, il sert à définir le service public, le travail public et l'utilité publique. La tradition française, volontariste, y voit un dépassement des intérêts particuliers, là où la conception utilitariste n'en fait que la somme.
  synonyms: [intérêt public]
  related: [service public, ordre public]
- headword: marché public
  domain: administrative
  minLevel: 4
  plain: Contrat par lequel une administration achète des travaux, du matériel ou des services à une entreprise en lui payant un prix.
  licence: Contrat par lequel un acheteur obtient d'un opérateur économique, contre un prix ou son équivalent, des travaux, fournitures ou services répondant à ses besoins. Sa passation suppose en principe publicité et mise en concurrence.
  master: Contrat onéreux de la commande publique, qui se distingue de la concession par l'absence de transfert du risque d'exploitation. Administratif par détermination de la loi lorsqu'une personne publique le conclut, il obéit aux principes de liberté d'accès, d'égalité des candidats et de transparence.
  articles: [ccp L1111-1, ccp L3]
  contrasts: [contrat de concession]
  related: [commande publique, contrat administratif, marché de travaux]
- headword: délégation de service public
  domain: administrative
  minLevel: 5
  plain: Contrat par lequel une collectivité locale charge une entreprise de faire fonctionner, à ses risques, les bus ou la distribution d'eau, par exemple.
  licence: Concession par laquelle une collectivité territoriale ou un groupement confie la gestion d'une activité d'intérêt général dont il répond à un opérateur qui supporte le risque d'exploitation.
  master: Mode contractuel de gestion externalisée, soumis à publicité par la loi Sapin de 1993. Longtemps identifiée par une rémunération substantiellement liée aux résultats de l'exploitation, elle est devenue en 2016 une espèce locale du contrat de concession, caractérisée par une exposition réelle aux aléas du marché.
  articles: [cgct L1411-1, ccp L1121-3]
  acronym: DSP
  contrasts: [régie directe]
  related: [contrat de concession, affermage, régie intéressée]
- headword: service public administratif
  domain: administrative
  minLevel: 5
  plain: Activité d'intérêt collectif, comme l'école ou l'état civil, financée surtout par l'impôt et qui ne fonctionne pas comme une entreprise.
  licence: Activité d'intérêt général que son objet, ses ressources ou son fonctionnement distinguent d'une entreprise privée. Elle relève pour l'essentiel du droit public et de son juge.
  master: Catégorie de principe des services publics, dont la présomption ne cède que si l'objet, le financement et le fonctionnement évoquent une entreprise (CE, Union syndicale des industries aéronautiques, 1956). Lorsqu'une personne publique le gère, ses contractuels sont des agents publics, sauf loi contraire (TC, Berkani, 1996).
  acronym: SPA
  contrasts: [service public industriel et commercial]
  related: [service public]
- headword: continuité du service public
  domain: administrative
  minLevel: 4
  plain: Règle selon laquelle les activités essentielles à tous, comme l'hôpital ou la justice, doivent fonctionner sans interruption anormale.
  licence: Principe imposant le fonctionnement régulier des activités d'intérêt général, sans autres interruptions que celles prévues par les textes. Il justifie des limites au droit de grève.
  master: Exigence de fonctionnement régulier des services, érigée en principe de valeur constitutionnelle le 25 juillet 1979. Elle se concilie avec le droit de grève, que le Gouvernement peut limiter faute de loi (CE, Dehaene, 1950), et fonde la théorie de l'imprévision.
  articles: [ccp L6]
  contrasts: [mutabilité du service public]
  related: [lois de Rolland, service public]
- headword: autorité administrative indépendante
  domain: administrative
  minLevel: 5
  plain: Organisme de l'État qui surveille un secteur ou protège des libertés sans recevoir d'ordres du Gouvernement, comme la CNIL.
  licence: Institution de l'État sans personnalité morale, soustraite au pouvoir hiérarchique et chargée de réguler un secteur ou de protéger des droits. Certaines disposent de pouvoirs de réglementation et de sanction.
  master: Organe étatique de régulation ou de protection des droits qui échappe à la hiérarchie ministérielle, malgré l'article 20 de la Constitution. La catégorie, née avec la CNIL en 1978, a reçu un statut général en 2017. Son pouvoir répressif suppose de séparer poursuite et jugement.
  acronym: AAI
  related: [autorité publique indépendante, régulation, Commission nationale de l'informatique et des libertés]
- headword: domaine privé
  domain: administrative
  minLevel: 5
  plain: Ensemble des biens que l'État ou une collectivité gère à peu près comme un propriétaire ordinaire et peut en principe vendre.
  licence: Ensemble des biens d'une personne publique qui échappent au régime protecteur des biens affectés à l'utilité publique. Aliénables et prescriptibles en principe, ils demeurent insaisissables.
  master: Catégorie résiduelle des propriétés publiques, regroupant les biens étrangers aux critères du domaine public et ceux que la loi y range, tels les chemins ruraux et les réserves foncières. Sa gestion relève en principe du juge judiciaire (TC, Brasserie du Théâtre, 2010), mais l'insaisissabilité subsiste.
  articles: [cgppp L2211-1, cgppp L2212-1]
  contrasts: [domaine public]
  related: [déclassement]
- headword: travail public
  domain: administrative
  minLevel: 5
  plain: Chantier de construction ou d'entretien mené pour le bien de tous, comme la réfection d'une route pour une commune.
  licence: Opération immobilière exécutée pour une personne publique dans un but d'utilité générale, ou par elle dans le cadre d'une mission de service public. Son contentieux est en principe administratif.
  master: Opération matérielle sur un immeuble, réalisée pour une personne publique dans un but d'utilité générale (CE, Commune de Monségur, 1921) ou par elle, même au profit de particuliers, en exécution d'un service public (TC, Effimieff, 1955). Son effet attractif sur la compétence administrative a décliné.
  variants: [travaux publics]
  contrasts: [ouvrage public]
  related: [dommage de travaux publics]
- headword: fonction publique
  domain: administrative
  minLevel: 3
  plain: Ensemble des personnes employées par l'État, les collectivités locales et les hôpitaux, avec des règles différentes de celles des entreprises.
  licence: Ensemble des agents des administrations et régime statutaire qui leur est applicable. Elle comprend trois versants, relevant de l'État, des collectivités territoriales et des établissements hospitaliers.
  master: Personnel de l'administration, organisé selon le système de la carrière par opposition à celui de l'emploi. Le statut général de 1946, refondu entre 1983 et 1986, est codifié depuis 2022. La loi du 6 août 2019 a élargi le recours au contrat, relançant le débat sur sa banalisation.
  articles: [const 34]
  related: [fonctionnaire, agent public, administration]
- headword: détournement de pouvoir
  domain: administrative
  minLevel: 5
  plain: Fait, pour une autorité, d'utiliser ses attributions dans un autre but que celui prévu, par exemple pour se venger.
  licence: Illégalité d'un acte pris dans un but étranger à celui en vue duquel la compétence a été conférée. Ce moyen de légalité interne suppose d'établir l'intention de l'auteur.
  master: Vice affectant le but de l'acte, inspiré par un intérêt privé ou par un intérêt public autre que celui assigné par le texte (CE, Pariset, 1875). Subjectif et difficile à prouver, ce moyen n'est pas d'ordre public et décline au profit du contrôle des motifs.
  contrasts: [vice de forme]
  related: [légalité interne, détournement de procédure, recours pour excès de pouvoir]
- headword: erreur manifeste d'appréciation
  domain: administrative
  minLevel: 5
  plain: Faute de jugement si grossière que le juge annule la décision, alors même que l'administration avait une grande liberté de choix.
  licence: Méprise grossière et évidente dans l'évaluation des faits, que le juge censure même lorsque l'administration dispose d'un pouvoir discrétionnaire. Elle caractérise le contrôle restreint.
  master: Vice flagrant dans l'évaluation des faits, sanctionné depuis le début des années 1960 (CE, Lagrange, 1961) pour borner le pouvoir discrétionnaire. Elle recule devant le contrôle normal, ainsi pour les sanctions des agents publics (CE, Dahan, 2013). Le Conseil constitutionnel applique une technique voisine au législateur.
  contrasts: [erreur de fait]
  related: [contrôle restreint, pouvoir discrétionnaire]
- headword: décret
  domain: administrative
  minLevel: 3
  plain: Décision écrite prise par le président de la République ou le Premier ministre, par exemple pour préciser une loi.
  licence: Acte administratif unilatéral, réglementaire ou individuel, signé par le chef de l'État ou le Premier ministre. Il peut être simple, pris en Conseil d'État ou délibéré en Conseil des ministres.
  master: Acte de l'une des deux têtes de l'exécutif, relevant en principe du Premier ministre. Dès lors qu'il est délibéré en Conseil des ministres, même sans obligation, il ressortit au Président (CE, Meyet, 1992). Le Conseil d'État en connaît en premier et dernier ressort.
  articles: [const 13, const 21]
  contrasts: [arrêté, loi]
  related: [règlement, décret d'application, acte réglementaire]
- headword: pouvoir discrétionnaire
  domain: administrative
  minLevel: 5
  plain: Liberté laissée à l'administration de choisir, parmi plusieurs solutions permises, celle qui lui paraît la meilleure.
  licence: Latitude dont dispose une autorité lorsque les textes lui laissent le choix entre plusieurs décisions également légales. Le juge ne contrôle pas l'opportunité de ce choix.
  master: "Marge de choix que la légalité abandonne à l'administration. Elle n'est pas l'arbitraire : compétence, procédure, exactitude des faits, erreur de droit, but et, en règle générale, erreur manifeste restent contrôlés. Son étendue dépend largement du juge, qui fixe lui-même l'intensité de son examen."
  contrasts: [compétence liée]
  related: [erreur manifeste d'appréciation, contrôle restreint]
- headword: référé-suspension
  domain: administrative
  minLevel: 5
  plain: Procédure rapide pour demander au juge de bloquer une décision de l'administration en attendant qu'il dise si elle doit être annulée.
  licence: Procédure permettant de paralyser provisoirement une décision administrative en cas d'urgence et de doute sérieux sur sa légalité. Elle est l'accessoire d'une requête en annulation ou en réformation.
  master: Procédure d'urgence substituée au sursis à exécution par la loi du 30 juin 2000, qui tempère le caractère non suspensif des recours. Outre un doute sérieux sur la légalité, elle exige une atteinte suffisamment grave et immédiate, appréciée concrètement (CE, Confédération nationale des radios libres, 2001).
  articles: [cja L521-1]
  contrasts: [référé-liberté]
  related: [référé, sursis à exécution]
- headword: circulaire
  domain: administrative
  minLevel: 4
  plain: Document par lequel un ministre ou un chef de service explique à ses agents comment appliquer un texte.
  licence: Instruction adressée par une autorité à ses services pour interpréter le droit ou guider son application. Elle peut être attaquée si elle est impérative ou susceptible d'effets notables sur les administrés.
  master: Instruction de service dont la justiciabilité s'est élargie par étapes. À la distinction de l'interprétatif et du réglementaire (CE, Notre-Dame du Kreisker, 1954) a succédé le critère de l'impérativité (Duvignères, 2002), lui-même englobé dans celui des effets notables (GISTI, 2020).
  articles: [crpa L312-2]
  related: [lignes directrices, droit souple]
- headword: mesure d'ordre intérieur
  domain: administrative
  minLevel: 5
  plain: Petite décision sur la vie d'un service, d'une école ou d'une prison, trop peu importante pour être contestée devant le juge.
  licence: Décision relative au fonctionnement d'un service, insusceptible de recours en raison de la faiblesse de ses effets sur la situation des intéressés.
  master: Décision de gestion interne que sa faible portée soustrait au recours pour excès de pouvoir. La catégorie se réduit depuis les arrêts Hardouin et Marie (CE, 1995). Le juge considère la nature et les effets de l'acte, et réserve l'atteinte aux droits fondamentaux (Boussouar, 2007).
  acronym: MOI
  contrasts: [acte de gouvernement]
  related: [faire grief]
- headword: acte réglementaire
  domain: administrative
  minLevel: 5
  plain: Décision de l'administration qui fixe une règle valable pour tous ceux qui sont dans une même situation, sans nommer personne.
  licence: Décision administrative unilatérale posant une norme générale et impersonnelle. Son entrée en vigueur suppose une publication et nul n'a de droit acquis à son maintien.
  master: Décision de portée générale et impersonnelle, ou ayant pour objet l'organisation même d'un service public. L'administration doit l'abroger s'il est illégal (CE, Alitalia, 1989). L'exception d'illégalité est perpétuelle à son égard, sauf pour les vices de forme et de procédure (CFDT Finances, 2018).
  articles: [crpa L221-2, crpa L243-2]
  contrasts: [décision individuelle]
  related: [acte administratif unilatéral, règlement, pouvoir réglementaire]
- headword: circonstances exceptionnelles
  domain: administrative
  minLevel: 5
  plain: Situation de crise grave dans laquelle le juge accepte que l'administration prenne des mesures qui seraient illégales en temps normal.
  licence: Théorie jurisprudentielle assouplissant les règles de compétence, de forme et de fond lorsque des événements graves et anormaux empêchent l'administration d'agir légalement.
  master: Légalité de crise d'origine prétorienne, née de la Première Guerre mondiale (CE, Heyriès, 1918 ; Dames Dol et Laurent, 1919). Le juge vérifie l'anormalité de la situation, l'impossibilité d'agir régulièrement et la proportion des mesures. Une voie de fait peut alors devenir une simple illégalité.
  contrasts: [état d'urgence]
  related: [principe de légalité, état d'exception]
- headword: clause exorbitante
  domain: administrative
  minLevel: 5
  plain: Passage d'un contrat qui donne à l'administration, pour le bien commun, des pouvoirs inhabituels entre particuliers.
  licence: Stipulation qui, notamment par les prérogatives reconnues à la personne publique, implique dans l'intérêt général que le contrat relève du régime administratif.
  master: Critère matériel alternatif du contrat administratif (CE, Granits porphyroïdes des Vosges, 1912). Jadis définie par son caractère étranger aux relations privées, elle l'est désormais par sa finalité d'intérêt général (TC, Axa France IARD, 2014). Des prérogatives conférées au seul cocontractant privé ne suffisent pas.
  variants: [clause exorbitante du droit commun]
  related: [contrat administratif, prérogative de puissance publique]
- headword: prérogative de puissance publique
  domain: administrative
  minLevel: 5
  plain: Pouvoir spécial de l'administration que n'ont pas les particuliers, comme celui d'imposer une décision ou d'exproprier.
  licence: Moyen juridique d'action ou de protection, dérogatoire au droit commun, conféré pour satisfaire l'intérêt général. Une personne privée chargée d'un service public peut en recevoir.
  master: Pouvoir exorbitant dont l'exercice délimite la compétence constitutionnellement réservée au juge administratif (Cons. const., Conseil de la concurrence, 1987). Indice du service public confié à une personne privée (CE, Narcy, 1963), elle n'en est pas une condition nécessaire (APREI, 2007).
  related: [puissance publique, privilège du préalable, exécution d'office]
- headword: permis de construire
  domain: administrative
  minLevel: 3
  plain: Autorisation à demander, le plus souvent à la mairie, avant de bâtir une maison ou de beaucoup l'agrandir.
  licence: Autorisation préalable par laquelle l'administration vérifie qu'un projet de bâtiment ou de travaux importants respecte les règles d'urbanisme. Elle est généralement délivrée par le maire.
  master: Autorisation d'urbanisme à caractère réel, créatrice de droits et délivrée sous réserve des droits des tiers. Son contentieux déroge au droit commun pour sécuriser les projets, par un intérêt à agir resserré, la notification obligatoire des recours, l'annulation partielle et la régularisation en cours d'instance.
  contrasts: [certificat d'urbanisme]
  related: [autorisation d'urbanisme, déclaration préalable de travaux]
- headword: référé-liberté
  domain: administrative
  minLevel: 5
  plain: Procédure qui permet d'obtenir d'un juge, en deux jours, qu'il fasse cesser une atteinte grave de l'administration à un droit essentiel.
  licence: Procédure d'urgence par laquelle le juge administratif ordonne sous quarante-huit heures toute mesure nécessaire contre une atteinte grave et manifestement illégale à un droit fondamental.
  master: Voie d'extrême urgence créée par la loi du 30 juin 2000, ouverte sans recours au fond ni décision préalable. Le juge retient une notion autonome de liberté fondamentale et sanctionne aussi la carence de l'administration, notamment lorsqu'elle met la vie en danger (CE, Ville de Paris, 2011).
  articles: [cja L521-2]
  contrasts: [référé-suspension]
  related: [référé, liberté fondamentale, voie de fait]
- headword: ouvrage public
  domain: administrative
  minLevel: 5
  plain: Construction ou installation fixe aménagée pour servir à tous, comme un pont, une route ou un barrage.
  licence: Bien immobilier résultant d'un aménagement et affecté à l'usage de tous ou à un service d'intérêt général. Les dommages qu'il cause obéissent à un régime administratif de responsabilité.
  master: Immeuble aménagé et directement affecté à l'utilité publique, qui peut appartenir à une personne privée (CE, avis Béligaud, 2010). Son intangibilité n'est plus absolue. Irrégulièrement implanté et non régularisable, il peut être démoli sur injonction, après un bilan des intérêts (Commune de Clans, 2003).
  contrasts: [travail public]
  related: [dommage de travaux publics, domaine public]
- headword: compétence liée
  domain: administrative
  minLevel: 5
  plain: Situation où l'administration n'a aucun choix et doit prendre une décision précise dès que les conditions prévues sont réunies.
  licence: Situation d'une autorité tenue de décider dans un sens déterminé après un simple constat des faits, sans aucune marge d'appréciation.
  master: Obligation de prendre une décision déterminée à partir d'un constat n'appelant aucune appréciation des faits (CE, Montaignac, 1999). Elle rend inopérants les moyens dirigés contre l'acte, même tirés de l'incompétence ou de la procédure, hormis ceux qui contestent l'existence de cette obligation.
  contrasts: [pouvoir discrétionnaire]
  related: [moyen inopérant]
- headword: principe de précaution
  domain: administrative
  minLevel: 4
  plain: Règle qui oblige les autorités à agir face à un danger grave pour l'environnement, même si la science n'en est pas encore sûre.
  licence: Norme imposant aux autorités d'évaluer un risque scientifiquement incertain de dommage grave et irréversible à l'environnement, et d'y parer par des mesures provisoires et proportionnées.
  master: Règle d'action en situation d'incertitude scientifique, introduite par la loi Barnier de 1995 puis inscrite à l'article 5 de la Charte de l'environnement. Directement invocable, elle suppose des éléments circonstanciés accréditant le risque et s'intègre au contrôle de l'utilité publique (CE, Stop THT, 2013).
  articles: [tfue 191]
  contrasts: [principe de prévention]
  related: [Charte de l'environnement]
- headword: contrôle de légalité
  domain: administrative
  minLevel: 5
  plain: Vérification faite après coup par le préfet pour s'assurer que les décisions des communes, départements et régions respectent le droit.
  licence: Examen a posteriori, par le représentant de l'État, de la conformité au droit des actes des collectivités territoriales. Il exclut l'opportunité, et seul le juge peut annuler l'acte.
  master: Surveillance des actes locaux substituée à la tutelle par la loi du 2 mars 1982, et qui répond à une exigence constitutionnelle. Les actes les plus importants ne sont exécutoires qu'après transmission au préfet. En pratique, le recours gracieux l'emporte largement sur le déféré.
  articles: [const 72, cgct L2131-6]
  related: [déféré préfectoral, tutelle administrative, préfet]
