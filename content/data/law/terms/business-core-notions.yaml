- headword: affectio societatis
  kind: latin
  domain: business
  minLevel: 5
  plain: Envie partagée par des associés de mener ensemble un même projet, sans que l'un soit aux ordres de l'autre.
  licence: Volonté des associés de collaborer de façon effective et sur un pied d'égalité à l'entreprise commune. Elle constitue l'élément intentionnel du contrat de société.
  master: Élément intentionnel de la société, exigé par la jurisprudence sans être nommé par la loi. D'intensité variable selon les groupements, il sert à démasquer la société fictive, à reconnaître la société créée de fait et à distinguer l'associé du prêteur ou du salarié.
  articles: [civ 1832]
  related: [société, société créée de fait]
- headword: entreprise
  domain: business
  minLevel: 2
  plain: Organisation qui réunit du travail, du matériel et de l'argent pour produire et vendre des biens ou des services.
  licence: Ensemble organisé de moyens humains et matériels affectés à une activité économique. Elle n'a pas par elle-même la personnalité juridique, qui appartient à l'individu ou à la société qui l'exploite.
  master: Unité économique que le droit saisit de façon fonctionnelle, sans la personnifier. En concurrence, elle désigne toute entité exerçant une activité économique, quels que soient son statut et son financement (CJCE, Höfner, 1991). L'école de Rennes voit dans la société sa technique d'organisation.
  related: [société, entrepreneur individuel, fonds de commerce]
- headword: intérêt social
  domain: business
  minLevel: 5
  plain: Ce qui est bon pour une société elle-même et doit guider ses dirigeants, avant leur avantage personnel.
  licence: Utilité propre de la personne morale, qui doit guider sa gestion et les décisions des associés. Elle sert de référence pour apprécier la faute de gestion et l'abus de majorité.
  master: Standard orientant l'exercice du pouvoir dans la société, consacré sans définition par la loi PACTE de 2019, qui y joint la considération des enjeux sociaux et environnementaux. La thèse contractuelle le ramène à l'intérêt commun des associés ; la thèse institutionnelle l'étend à la pérennité de l'entreprise.
  articles: [civ 1833]
  contrasts: [objet social]
  related: [abus de majorité, raison d'être]
- headword: tribunal de commerce
  domain: business
  minLevel: 3
  plain: Juridiction où des chefs d'entreprise élus jugent les conflits entre entreprises et le sort de celles qui ne peuvent plus payer.
  licence: Juridiction d'exception du premier degré, composée de juges élus, qui connaît des litiges entre commerçants, des sociétés commerciales et de leurs procédures collectives.
  master: Juridiction consulaire héritée du XVIe siècle, dont les juges, élus et bénévoles, viennent du monde des affaires. Les critiques touchant à leur impartialité ont conduit à renforcer formation et déontologie, sans généraliser l'échevinage pratiqué en Alsace-Moselle et outre-mer.
  articles: [com L721-1, com L721-3]
  contrasts: [conseil de prud'hommes]
  related: [juge consulaire, tribunal des activités économiques]
- headword: société en nom collectif
  domain: business
  minLevel: 5
  plain: Entreprise dont tous les associés sont commerçants et peuvent chacun devoir payer la totalité de ses dettes sur leurs biens personnels.
  licence: Groupement commercial par la forme dont tous les associés ont la qualité de commerçant et sont tenus indéfiniment et solidairement du passif. La cession des parts exige l'unanimité.
  master: Archétype de la société de personnes, dominé par l'intuitu personae. Le créancier peut poursuivre tout associé après une vaine mise en demeure de la société par acte extrajudiciaire. Malgré ce risque, sa souplesse et l'imposition des résultats chez les associés la font rechercher dans les groupes.
  articles: [com L221-1, com L221-13]
  acronym: SNC
  contrasts: [société à responsabilité limitée]
  related: [société de personnes, société]
- headword: procédure collective
  domain: business
  minLevel: 5
  plain: Traitement par un tribunal des difficultés d'une entreprise, où tous ceux à qui elle doit de l'argent suivent des règles communes.
  licence: Traitement judiciaire des difficultés d'un débiteur professionnel, qui soumet l'ensemble des créanciers à une discipline commune. Elle prend la forme d'une sauvegarde, d'un redressement ou d'une liquidation.
  master: Appréhension judiciaire du patrimoine d'un débiteur en difficulté, qui gèle le passif antérieur et arrête les poursuites. Héritière de la faillite, conçue pour punir et payer, elle distingue depuis 1967 le sort de l'homme de celui de l'entreprise et privilégie le maintien de l'activité et de l'emploi.
  articles: [com L620-1, com L631-1, com L640-1]
  related: [procédure de sauvegarde, redressement judiciaire, liquidation judiciaire]
- headword: bail commercial
  domain: business
  minLevel: 4
  plain: Location d'une boutique ou d'un atelier, conclue pour neuf ans au moins, qui protège le professionnel installé dans les lieux.
  licence: Louage d'un local où le preneur exploite son fonds, soumis à un statut imposant neuf ans au moins et un droit au renouvellement. Le locataire peut en principe résilier tous les trois ans.
  master: Louage d'immeuble régi par un statut largement impératif, issu du décret du 30 septembre 1953, qui protège la clientèle attachée aux lieux. Il suppose l'exploitation d'un fonds et, pour le renouvellement, l'immatriculation du preneur. Plafonnement du loyer et indemnité d'éviction font sa valeur patrimoniale.
  articles: [com L145-1, com L145-4]
  related: [bail, propriété commerciale, indemnité d'éviction]
- headword: procédure de sauvegarde
  domain: business
  minLevel: 5
  plain: Protection demandée au tribunal par une entreprise en difficulté qui peut encore payer, pour geler ses dettes et se réorganiser.
  licence: Traitement judiciaire ouvert à la seule demande d'un débiteur qui, sans être en cessation des paiements, connaît des difficultés insurmontables pour lui. Il tend à l'adoption d'un plan.
  master: Procédure collective préventive et volontaire, créée par la loi du 26 juillet 2005 sous l'influence du chapitre 11 américain. Le dirigeant reste en place et les garants personnes physiques profitent du plan. Hors fraude, les mobiles du débiteur sont indifférents (Com., Cœur Défense, 2011).
  articles: [com L620-1]
  contrasts: [redressement judiciaire]
  related: [procédure collective, plan de sauvegarde, sauvegarde accélérée]
- headword: lettre de change
  domain: business
  minLevel: 5
  plain: Écrit par lequel un fournisseur ordonne à son client de payer une somme, à une date fixée, à la personne désignée.
  licence: Titre négociable par lequel le tireur donne au tiré l'ordre de payer, à une échéance, une somme déterminée au bénéficiaire. Elle est commerciale par la forme.
  master: Effet de commerce servant au crédit et au paiement, régi par la loi uniforme de Genève de 1930. Chaque signature fait naître une obligation cambiaire distincte du rapport fondamental. Formalisme, solidarité des signataires, indépendance des signatures et inopposabilité des exceptions protègent le porteur de bonne foi.
  articles: [com L511-1]
  synonyms: [traite]
  contrasts: [billet à ordre]
  related: [effets de commerce, tireur, tiré]
- headword: action
  domain: business
  minLevel: 4
  plain: Petite part du capital d'une société, parfois vendue en bourse, qui permet de voter et de recevoir une partie des bénéfices.
  licence: Titre négociable représentant une fraction du capital d'une société de capitaux. Elle confère des droits politiques, comme le vote, et financiers, comme le dividende.
  master: Titre de capital dématérialisé, qui se transmet par virement de compte à compte sans les formalités de la cession de créance. Sa négociabilité n'exclut pas les clauses d'agrément dans les sociétés non cotées. La proportionnalité du vote au capital est tempérée par le vote double et les actions de préférence.
  otherSenses: [{ domain: procedure, text: "Droit de soumettre une prétention au juge afin qu'il la dise bien ou mal fondée." }]
  articles: [com L228-1]
  contrasts: [parts sociales]
  related: [valeurs mobilières, action de préférence, titre financier]
- headword: brevet d'invention
  domain: business
  minLevel: 3
  plain: Titre qui réserve au créateur d'une solution technique nouvelle le droit de l'exploiter, pendant vingt ans au plus.
  licence: Titre de propriété industrielle conférant un monopole de vingt ans sur une solution technique nouvelle, non évidente et susceptible d'application industrielle. Son maintien suppose le paiement de redevances annuelles.
  master: Monopole temporaire accordé en contrepartie de la divulgation d'une invention, et dont les revendications fixent l'étendue. Découvertes, méthodes intellectuelles et logiciels en tant que tels en sont exclus. Au titre national s'ajoutent le brevet européen et, depuis 2023, le brevet à effet unitaire.
  articles: [cpi L611-1, cpi L611-10]
  variants: [brevet]
  contrasts: [marque, droit d'auteur]
  related: [propriété industrielle, activité inventive]
- headword: marque
  domain: business
  minLevel: 3
  plain: Nom ou logo déposé qui permet de reconnaître les produits d'une entreprise et que ses concurrents ne peuvent pas reprendre.
  licence: Signe enregistré qui distingue les produits ou services d'un opérateur de ceux des autres. Distinctif, licite et disponible, il est protégé par périodes de dix ans indéfiniment renouvelables.
  master: Signe distinctif dont la fonction essentielle est de garantir l'origine des produits ou services. Acquis par l'enregistrement, le droit est borné par les principes de spécialité et de territorialité. Son titulaire encourt la déchéance faute d'usage sérieux pendant cinq ans.
  articles: [cpi L711-1, cpi L712-1]
  contrasts: [brevet d'invention]
  related: [propriété industrielle, distinctivité, marque notoire]
- headword: apport en société
  domain: business
  minLevel: 5
  plain: Argent, bien ou travail qu'une personne met dans une entreprise commune pour en devenir associée.
  licence: Affectation d'une somme, d'un bien ou d'une activité à l'entreprise commune, en échange de parts ou d'actions. Chaque associé doit en réaliser un.
  master: Élément constitutif de la société, par lequel l'associé expose une valeur à l'aléa social contre des droits sociaux, ce qui le distingue de la vente. Seuls le numéraire et les biens en nature forment le capital. Il mesure, sauf clause contraire, la part dans les bénéfices et les pertes.
  articles: [civ 1832, civ 1843-3]
  related: [apport en nature, apport en numéraire, apport en industrie]
- headword: abus de position dominante
  domain: business
  minLevel: 4
  plain: Fait, pour une entreprise très puissante sur un marché, d'en profiter pour écarter ses rivaux ou imposer des conditions injustes.
  licence: Pratique anticoncurrentielle d'une entreprise qui use de sa puissance sur un marché pour évincer ses concurrents ou exploiter ses partenaires. La détention de cette puissance n'est pas interdite en soi.
  master: Comportement étranger à la concurrence par les mérites, adopté par une entreprise capable d'agir indépendamment de ses concurrents et clients (CJCE, United Brands, 1978). Notion objective (Hoffmann-La Roche, 1979), il suppose de délimiter le marché pertinent et s'apprécie de plus en plus d'après ses effets.
  articles: [com L420-2, tfue 102]
  contrasts: [entente]
  related: [marché pertinent, prix prédateur, vente liée]
- headword: donnée à caractère personnel
  domain: business
  minLevel: 3
  plain: Information qui concerne quelqu'un que l'on peut reconnaître, comme son nom, sa photo ou son numéro de téléphone.
  licence: Information relative à un individu identifié ou identifiable, directement ou par recoupement. Son traitement exige une base légale et ouvre des droits d'accès, de rectification et d'effacement.
  master: Information rattachable à une personne physique, dont la qualification commande l'application du RGPD. L'identification s'apprécie d'après les moyens raisonnablement utilisables, ce qui peut inclure une adresse IP dynamique (CJUE, Breyer, 2016). Sa protection est un droit fondamental de l'Union, distinct du respect de la vie privée.
  articles: [tfue 16]
  variants: [donnée personnelle, données personnelles]
  related: [donnée sensible, règlement général sur la protection des données]
- headword: objet social
  domain: business
  minLevel: 5
  plain: Liste des activités qu'une entreprise prévoit d'exercer, écrite dans le document qui la fonde.
  licence: Programme d'activités qu'une personne morale se propose d'exercer, tel que ses statuts le définissent. Il doit être licite et borne en principe les pouvoirs des dirigeants.
  master: Activité statutaire de la société, dont la réalisation ou l'extinction entraîne la dissolution. Son dépassement n'engage pas les sociétés à risque illimité. Les SARL et sociétés par actions restent au contraire tenues envers les tiers, sauf à prouver qu'ils le connaissaient ou ne pouvaient l'ignorer.
  articles: [civ 1833, civ 1835]
  contrasts: [intérêt social]
  related: [statuts]
- headword: association
  domain: business
  minLevel: 2
  plain: Groupe de personnes qui s'unissent pour un projet, comme un club de sport, sans chercher à se partager de l'argent.
  licence: Groupement de personnes qui mettent durablement en commun leur activité ou leurs connaissances dans un but autre que le partage de bénéfices. Déclarée et rendue publique, elle acquiert la capacité juridique.
  master: Groupement contractuel à but non lucratif régi par la loi du 1er juillet 1901. Elle peut exercer une activité économique et dégager des excédents, sans les distribuer, et s'expose alors aux impôts commerciaux et au droit de la concurrence. La reconnaissance d'utilité publique élargit sa capacité.
  contrasts: [société, fondation]
  related: [liberté d'association, personne morale]
- headword: société civile
  domain: business
  minLevel: 5
  plain: Groupement d'associés à l'activité non commerciale, où chacun répond des dettes sur ses biens en proportion de sa part.
  licence: Groupement d'associés qui n'est commercial ni par sa forme ni par son objet, et dont les membres répondent du passif indéfiniment, à proportion de leur part dans le capital.
  master: Forme sociale résiduelle, courante dans l'immobilier, l'agriculture et les professions libérales. L'obligation des associés aux dettes est indéfinie, conjointe et subsidiaire, le créancier devant d'abord poursuivre vainement la personne morale. L'intuitu personae explique l'agrément des cessions, que compense un droit de retrait.
  articles: [civ 1845, civ 1857, civ 1858]
  contrasts: [société en nom collectif]
  related: [société de personnes, société civile immobilière, société civile professionnelle]
- headword: droit d'auteur
  domain: business
  minLevel: 3
  plain: Protection qui permet au créateur d'un livre, d'une musique ou d'une image de décider de son utilisation et d'être payé.
  licence: Propriété incorporelle reconnue au créateur d'une œuvre originale du seul fait de sa création. Elle réunit des prérogatives morales perpétuelles et un monopole d'exploitation qui dure en principe soixante-dix ans après sa mort.
  master: Droit exclusif naissant sans formalité sur une forme originale, les idées restant de libre parcours. La conception française, personnaliste, s'oppose au copyright par la force du droit moral et l'interprétation stricte des cessions. Ses exceptions, limitativement énumérées, sont soumises au test en trois étapes.
  articles: [cpi L111-1, cpi L123-1]
  contrasts: [brevet d'invention]
  related: [propriété littéraire et artistique, propriété intellectuelle, droit moral]
- headword: contrefaçon
  domain: business
  minLevel: 3
  plain: Copie ou utilisation interdite d'une marque, d'une invention ou d'une œuvre, sans l'accord de son propriétaire.
  licence: Atteinte à un droit de propriété intellectuelle par reproduction, imitation ou exploitation non autorisée. Elle constitue à la fois un délit pénal et une source de responsabilité civile.
  master: Violation d'un droit privatif intellectuel, appréciée d'après les ressemblances, la bonne foi étant en principe indifférente au civil. L'indemnisation tient compte des bénéfices du contrefacteur, ce qui infléchit la réparation intégrale. Le cumul avec la concurrence déloyale suppose des faits distincts.
  articles: [cpi L335-2, cpi L615-1]
  contrasts: [concurrence déloyale]
  related: [propriété intellectuelle, plagiat, saisie-contrefaçon]
- headword: entente
  domain: business
  minLevel: 4
  plain: Accord interdit entre des entreprises qui s'arrangent pour fausser la concurrence, par exemple en fixant ensemble leurs prix.
  licence: Accord ou pratique concertée entre entreprises autonomes ayant pour objet ou pour effet de restreindre la concurrence. Sauf exemption, elle est nulle et passible de sanctions pécuniaires.
  master: Concours de volontés anticoncurrentiel, horizontal ou vertical, entre opérateurs indépendants ; un simple parallélisme de comportements ne suffit pas. La restriction par objet dispense d'examiner les effets, mais s'interprète strictement (CJUE, Groupement des cartes bancaires, 2014). Un progrès économique partagé avec les utilisateurs peut justifier une exemption.
  articles: [com L420-1, tfue 101]
  contrasts: [abus de position dominante]
  related: [procédure de clémence, exemption par catégorie]
- headword: entrepreneur individuel
  domain: business
  minLevel: 4
  plain: Personne qui travaille à son compte, sous son propre nom, sans avoir créé de société.
  licence: Personne physique exerçant en nom propre une activité professionnelle indépendante. Depuis 2022, ses biens utiles à cette activité forment de plein droit un patrimoine séparé.
  master: Professionnel indépendant sans écran sociétaire, que la loi du 14 février 2022 dote automatiquement de deux patrimoines, rompant avec l'unité enseignée par Aubry et Rau. Le gage des créanciers professionnels se limite aux biens utiles à l'activité, sauf notamment renonciation ou sûreté conventionnelle.
  articles: [com L526-22]
  contrasts: [entreprise unipersonnelle à responsabilité limitée]
  related: [micro-entrepreneur, entreprise, artisan]
- headword: conseil d'administration
  domain: business
  minLevel: 4
  plain: Groupe de personnes choisies par les actionnaires pour fixer les grandes orientations d'une société et nommer son directeur général.
  licence: Organe collégial de la société anonyme moniste, qui détermine les orientations de l'activité et veille à leur mise en œuvre. Il compte en principe de trois à dix-huit membres.
  master: Organe d'orientation et de contrôle de la société anonyme classique. Il désigne le président et le directeur général, arrête les comptes et autorise les conventions réglementées. La hiérarchie des organes interdit à l'assemblée d'empiéter sur ses attributions légales (Civ., Motte, 1946).
  articles: [com L225-17, com L225-35]
  contrasts: [conseil de surveillance]
  related: [société anonyme, directeur général]
