- headword: decoctor ergo fraudator
  kind: maxim
  domain: business
  minLevel: 7
  plain: Ancienne idée selon laquelle un marchand qui ne peut plus payer ses dettes est forcément malhonnête.
  licence: Failli, donc trompeur. L'adage résume la sévérité de l'ancien droit des faillites, abandonnée par un droit qui distingue le débiteur malchanceux du dirigeant fautif.
  related: [banqueroute, procédure collective]
- headword: procédure d'alerte
  domain: business
  minLevel: 6
  plain: Démarche par laquelle on avertit officiellement les dirigeants que des faits inquiétants menacent la survie de leur entreprise.
  licence: Mécanisme de prévention par lequel le commissaire aux comptes, les représentants du personnel ou des associés interpellent les dirigeants sur des faits compromettant la continuité de l'exploitation.
  articles: [com L234-1]
  related: [commissaire aux comptes]
- headword: mandataire ad hoc
  domain: business
  minLevel: 6
  plain: Personne nommée par un juge pour une mission précise, par exemple aider discrètement une entreprise à négocier avec ses créanciers.
  licence: Tiers désigné en justice pour une mission déterminée, sans dessaisir les dirigeants. En prévention des difficultés, il est nommé à la demande du débiteur, confidentiellement et sans durée légale.
  articles: [com L611-3]
  contrasts: [administrateur provisoire]
  related: [procédure de conciliation]
- headword: procédure de conciliation
  domain: business
  minLevel: 5
  plain: Négociation courte et confidentielle, aidée par une personne nommée par le tribunal, entre une entreprise en difficulté et ses principaux créanciers.
  licence: Traitement amiable et confidentiel ouvert au débiteur en difficulté qui n'est pas en cessation des paiements depuis plus de quarante-cinq jours. L'accord obtenu est constaté ou homologué.
  articles: [com L611-4]
  contrasts: [procédure collective]
  related: [mandataire ad hoc, privilège de conciliation]
- headword: privilège de conciliation
  domain: business
  minLevel: 6
  plain: Priorité de remboursement donnée à ceux qui ont accepté de financer une entreprise en difficulté lors d'une négociation amiable.
  licence: Rang préférentiel accordé, en cas de procédure collective ultérieure, à qui a fourni trésorerie, biens ou services nouveaux lors d'un traitement amiable ayant abouti à un accord homologué.
  articles: [com L611-11]
  synonyms: [privilège de l'argent frais, privilège de new money]
  related: [procédure de conciliation, privilège]
- headword: sauvegarde accélérée
  domain: business
  minLevel: 6
  plain: Procédure très courte qui permet d'imposer à quelques créanciers réticents un plan déjà négocié avec la plupart des autres.
  licence: Procédure collective brève, réservée au débiteur engagé dans une conciliation et dont le projet de plan paraît assez soutenu pour être adopté. Elle dure quatre mois au plus.
  articles: [com L628-1]
  related: [procédure de sauvegarde, classe de parties affectées]
- headword: administrateur judiciaire
  domain: business
  minLevel: 5
  plain: Professionnel nommé par le tribunal pour surveiller, aider ou remplacer le dirigeant d'une entreprise en difficulté et chercher à la sauver.
  licence: Professionnel désigné dans une procédure collective pour surveiller, assister ou représenter le débiteur dans sa gestion. Il opte sur les contrats en cours et prépare le plan.
  articles: [com L811-1]
  contrasts: [mandataire judiciaire]
  related: [période d'observation, administrateur provisoire]
- headword: mandataire judiciaire
  domain: business
  minLevel: 5
  plain: Professionnel nommé par le tribunal pour défendre l'ensemble de ceux à qui une entreprise en difficulté doit de l'argent.
  licence: Professionnel ayant qualité pour agir au nom et dans l'intérêt collectif des créanciers d'un débiteur en sauvegarde ou en redressement. Il reçoit et vérifie les déclarations de créances.
  articles: [com L812-1, com L622-20]
  contrasts: [administrateur judiciaire]
  related: [liquidateur judiciaire, déclaration de créance]
- headword: liquidateur judiciaire
  domain: business
  minLevel: 5
  plain: Professionnel chargé par le tribunal de vendre les biens d'une entreprise impossible à sauver et de répartir l'argent obtenu.
  licence: Organe qui exerce les droits patrimoniaux du débiteur dessaisi, réalise l'actif et en distribue le produit aux créanciers selon leur rang. Il procède aussi aux licenciements.
  articles: [com L641-9]
  related: [liquidation judiciaire, mandataire judiciaire]
- headword: juge-commissaire
  domain: business
  minLevel: 5
  plain: Membre du tribunal qui suit de près le dossier d'une entreprise en difficulté et autorise les actes importants.
  licence: Membre du tribunal chargé de veiller au déroulement rapide d'une procédure collective et à la protection des intérêts en présence. Il statue par ordonnance, notamment sur l'admission des créances.
  articles: [com L621-9]
  related: [procédure collective]
- headword: jugement d'ouverture
  domain: business
  minLevel: 5
  plain: Décision du tribunal qui place une entreprise en sauvegarde, en redressement ou en liquidation et gèle ses dettes.
  licence: Décision qui déclenche une procédure collective et en désigne les organes. Sa date sépare les créances antérieures, soumises à la discipline commune, des créances postérieures.
  related: [procédure collective, arrêt des poursuites individuelles]
- headword: actif disponible
  domain: business
  minLevel: 5
  plain: Argent qu'une entreprise peut utiliser tout de suite pour payer ses dettes, sans vendre ses locaux ni ses machines.
  licence: Ensemble des liquidités, valeurs immédiatement réalisables et réserves de crédit d'un débiteur. Son insuffisance face aux dettes échues caractérise la cessation des paiements.
  articles: [com L631-1]
  contrasts: [passif exigible]
  related: [cessation des paiements, actif]
- headword: passif exigible
  domain: business
  minLevel: 5
  plain: Ensemble des dettes d'une entreprise dont la date de paiement est déjà arrivée.
  licence: Ensemble des dettes certaines, liquides et échues d'un débiteur, hormis celles qui bénéficient d'un moratoire. Il est l'un des deux termes de la cessation des paiements.
  articles: [com L631-1]
  contrasts: [actif disponible]
  related: [cessation des paiements, passif]
- headword: dépôt de bilan
  domain: business
  minLevel: 4
  plain: Démarche par laquelle un chef d'entreprise annonce au tribunal qu'il ne peut plus payer ses dettes.
  licence: Nom courant de la déclaration de cessation des paiements. Le débiteur doit la faire dans les quarante-cinq jours, à moins d'avoir demandé une conciliation.
  articles: [com L631-4]
  related: [cessation des paiements, redressement judiciaire]
- headword: période suspecte
  domain: business
  minLevel: 5
  plain: Temps écoulé entre le moment où une entreprise ne peut plus payer et l'intervention du tribunal, pendant lequel certains actes sont annulables.
  licence: Intervalle entre la date de cessation des paiements et le jugement d'ouverture. Les actes qui appauvrissent le débiteur ou avantagent un créancier y encourent une nullité de droit ou facultative.
  articles: [com L632-1]
  contrasts: [période d'observation]
  related: [cessation des paiements]
- headword: période d'observation
  domain: business
  minLevel: 5
  plain: Mois pendant lesquels une entreprise protégée par le tribunal continue son activité, le temps de voir si elle peut être sauvée.
  licence: Phase suivant l'ouverture d'une sauvegarde ou d'un redressement, durant laquelle l'activité se poursuit afin d'établir un diagnostic et de préparer un plan.
  articles: [com L621-3]
  contrasts: [période suspecte]
  related: [jugement d'ouverture]
- headword: déclaration de créance
  domain: business
  minLevel: 5
  plain: Démarche par laquelle on signale ce que doit une entreprise en difficulté, pour avoir une chance d'être payé.
  licence: Acte par lequel un titulaire de droits antérieurs à la procédure collective les fait connaître au mandataire judiciaire, en principe dans les deux mois de la publication du jugement.
  articles: [com L622-24]
  related: [relevé de forclusion, mandataire judiciaire]
- headword: relevé de forclusion
  domain: business
  minLevel: 6
  plain: Autorisation donnée par un juge d'accomplir une démarche en retard, lorsqu'on n'est pas responsable du dépassement du délai.
  licence: Décision rétablissant une personne dans un droit perdu par l'expiration d'un délai. En procédure collective, elle profite au créancier dont le retard n'est pas de son fait ou que le débiteur a omis.
  articles: [com L622-26, cpc 540]
  related: [déclaration de créance, forclusion]
- headword: arrêt des poursuites individuelles
  domain: business
  minLevel: 5
  plain: Règle qui interdit à chaque créancier de réclamer son dû en justice ou de saisir une entreprise placée sous protection du tribunal.
  licence: Effet du jugement d'ouverture qui interrompt ou interdit les actions en paiement, les actions en résolution pour impayé et les saisies des créanciers antérieurs.
  articles: [com L622-21]
  related: [jugement d'ouverture]
- headword: contrat en cours
  domain: business
  minLevel: 6
  plain: Accord non terminé quand une entreprise passe sous protection du tribunal, et que son partenaire peut être obligé de poursuivre.
  licence: Convention dont l'exécution n'est pas achevée à l'ouverture d'une procédure collective. L'administrateur peut en exiger la poursuite malgré les impayés antérieurs et toute clause contraire.
  articles: [com L622-13]
  related: [administrateur judiciaire]
- headword: plan de sauvegarde
  domain: business
  minLevel: 5
  plain: Programme validé par le tribunal pour étaler les dettes d'une entreprise qui a demandé de l'aide avant de ne plus pouvoir payer.
  licence: Programme de réorganisation et d'apurement du passif arrêté pour un débiteur qui n'était pas en cessation des paiements. Sa durée ne dépasse pas dix ans, ou quinze pour un agriculteur.
  articles: [com L626-1]
  contrasts: [plan de cession]
  related: [procédure de sauvegarde, plan de redressement]
- headword: plan de redressement
  domain: business
  minLevel: 5
  plain: Programme validé par le tribunal pour qu'une entreprise qui ne pouvait plus payer continue son activité en remboursant sur plusieurs années.
  licence: Programme judiciaire permettant à un débiteur en cessation des paiements de conserver son entreprise en apurant son passif. Son inexécution peut entraîner sa résolution.
  articles: [com L631-19]
  contrasts: [plan de cession]
  related: [redressement judiciaire, plan de sauvegarde]
- headword: plan de cession
  domain: business
  minLevel: 5
  plain: Vente d'une entreprise en difficulté à un repreneur choisi par le tribunal pour sauver l'activité et des emplois.
  licence: Transfert judiciaire de tout ou partie d'une entreprise à un tiers, pour maintenir l'activité et l'emploi et apurer le passif. Le repreneur n'assume pas, en principe, les dettes.
  articles: [com L642-1]
  contrasts: [plan de redressement]
  related: [liquidation judiciaire]
- headword: classe de parties affectées
  domain: business
  minLevel: 7
  plain: Groupe de créanciers ou d'associés aux intérêts proches, appelé à voter sur le plan de sauvetage d'une entreprise.
  licence: Groupe de créanciers ou de détenteurs de capital unis par une communauté d'intérêt, qui vote sur le projet de plan. Ces groupes ont remplacé les comités de créanciers en 2021.
  articles: [com L626-30]
  related: [plan de sauvegarde, sauvegarde accélérée]
- headword: soutien abusif
  domain: business
  minLevel: 6
  plain: Faute d'une banque qui continue de prêter à une entreprise condamnée, ce qui aggrave ses dettes et trompe ses partenaires.
  licence: Octroi fautif de crédit à une entreprise dont la situation est irrémédiablement compromise. En procédure collective, il n'est sanctionné qu'en cas de fraude, d'immixtion caractérisée ou de garanties disproportionnées.
  articles: [com L650-1]
  related: [établissement de crédit]
- headword: banqueroute
  domain: business
  minLevel: 5
  plain: Délit du dirigeant d'une entreprise en faillite qui a, par exemple, caché des biens ou truqué les comptes.
  licence: Délit consistant notamment à détourner l'actif, à augmenter frauduleusement le passif ou à tenir une comptabilité fictive. Sa poursuite suppose l'ouverture d'un redressement ou d'une liquidation judiciaire.
  articles: [com L654-2]
  contrasts: [faillite personnelle]
  related: [abus de biens sociaux, liquidation judiciaire]
- headword: responsabilité pour insuffisance d'actif
  domain: business
  minLevel: 6
  plain: Obligation pour un dirigeant qui a mal géré de payer lui-même une partie des dettes de sa société liquidée.
  licence: Condamnation d'un dirigeant à supporter tout ou partie du passif non couvert d'une personne morale liquidée, lorsque sa faute de gestion y a contribué. La simple négligence est exclue.
  articles: [com L651-2]
  synonyms: [comblement de passif]
  related: [liquidation judiciaire, dirigeant de fait]
- headword: clôture pour insuffisance d'actif
  domain: business
  minLevel: 6
  plain: Fin d'une liquidation décidée parce qu'il ne reste plus rien à vendre, alors que des dettes demeurent impayées.
  licence: Jugement mettant fin à une liquidation judiciaire faute de biens permettant de désintéresser les créanciers. Sauf exceptions, ceux-ci ne recouvrent pas leur droit de poursuite.
  articles: [com L643-9, com L643-11]
  related: [liquidation judiciaire]
- headword: faillite personnelle
  domain: business
  minLevel: 5
  plain: Sanction la plus lourde contre un dirigeant fautif d'une entreprise en difficulté, qui l'écarte de toutes les affaires pendant des années.
  licence: Sanction professionnelle prononcée en redressement ou en liquidation, emportant défense générale de diriger toute entreprise et diverses déchéances, pour quinze ans au plus.
  articles: [com L653-2]
  contrasts: [banqueroute]
  related: [interdiction de gérer]
- headword: interdiction de gérer
  domain: business
  minLevel: 5
  plain: Sanction qui empêche une personne, pour un temps, de diriger toutes les entreprises ou seulement certaines d'entre elles.
  licence: Sanction modulable privant du droit de diriger ou de contrôler soit toute entreprise, soit certaines seulement. Elle est prononcée par le tribunal de la procédure collective ou par le juge pénal.
  articles: [com L653-8]
  related: [faillite personnelle]
- headword: confusion des patrimoines
  domain: business
  minLevel: 6
  plain: Mélange des biens et des comptes de deux personnes ou sociétés, tel que la faillite de l'une est étendue à l'autre.
  licence: Imbrication des comptes ou relations financières anormales entre plusieurs personnes, qui justifie d'étendre à l'une la procédure collective ouverte contre l'autre.
  articles: [com L621-2]
  related: [procédure collective, groupe de sociétés]
- headword: rétablissement professionnel
  domain: business
  minLevel: 6
  plain: Procédure rapide qui efface les dettes d'un petit entrepreneur de bonne foi, sans salarié et presque sans biens.
  licence: Procédure d'effacement des dettes sans liquidation, ouverte à l'entrepreneur personne physique de bonne foi, sans salarié, dont l'actif est très faible et le redressement manifestement impossible.
  articles: [com L645-1]
  related: [liquidation judiciaire, rétablissement personnel]
- headword: superprivilège
  domain: business
  minLevel: 6
  plain: Droit des salariés d'une entreprise en faillite de toucher leurs dernières paies avant presque tous les autres créanciers.
  licence: Garantie faisant payer en priorité, dans une procédure collective, les rémunérations des soixante derniers jours de travail, sous un plafond. L'AGS qui les avance y est subrogée.
  articles: [trav L3253-2]
  related: [privilège, salaire]
- headword: propriété intellectuelle
  domain: business
  minLevel: 3
  plain: Ensemble des droits qui protègent les créations de l'esprit, des chansons aux inventions et aux marques.
  licence: Ensemble des droits exclusifs portant sur des créations immatérielles et des signes distinctifs. Elle comprend une branche littéraire et artistique et une branche industrielle.
  related: [propriété industrielle, propriété littéraire et artistique, droit d'auteur]
- headword: propriété industrielle
  domain: business
  minLevel: 5
  plain: Ensemble des droits qui protègent les inventions, les marques et l'apparence des produits, en général après un dépôt.
  licence: Branche des droits intellectuels couvrant les créations techniques ou ornementales et les signes distinctifs. Ses titres naissent en principe d'un dépôt auprès d'un office.
  contrasts: [propriété littéraire et artistique]
  related: [propriété intellectuelle, brevet d'invention, marque]
- headword: propriété littéraire et artistique
  domain: business
  minLevel: 5
  plain: Ensemble des droits des écrivains, musiciens et autres créateurs, ainsi que des interprètes et des producteurs.
  licence: Branche des droits intellectuels réunissant le droit d'auteur, les droits voisins et celui des producteurs de bases de données. La protection y naît sans dépôt.
  contrasts: [propriété industrielle]
  related: [propriété intellectuelle, droit d'auteur, droit voisin]
- headword: Institut national de la propriété industrielle
  domain: business
  minLevel: 4
  plain: Organisme public auprès duquel on dépose en France une marque, un brevet ou un modèle.
  licence: Établissement public qui délivre les brevets, enregistre les marques, dessins et modèles et statue sur certaines contestations. Il tient aussi le guichet unique des formalités d'entreprises.
  articles: [cpi L411-1]
  acronym: INPI
  related: [propriété industrielle]
- headword: œuvre de l'esprit
  domain: business
  minLevel: 4
  plain: Création personnelle, comme un roman, une photo ou un logiciel, que la loi protège contre la copie.
  licence: Création de forme originale protégée par le droit d'auteur, quels qu'en soient le genre, le mérite ou la destination. Une simple idée n'en est pas une.
  articles: [cpi L112-1]
  related: [droit d'auteur, originalité]
- headword: originalité
  domain: business
  minLevel: 5
  plain: Qualité d'une création qui porte la touche personnelle de son auteur et mérite pour cela d'être protégée.
  licence: Condition de protection par le droit d'auteur, tenant à des choix libres et créatifs qui reflètent la personnalité du créateur. Elle se distingue de la nouveauté, notion objective.
  contrasts: [activité inventive]
  related: [œuvre de l'esprit]
- headword: œuvre collective
  domain: business
  minLevel: 6
  plain: Création, comme un dictionnaire, dirigée et publiée sous son nom par une personne ou une entreprise, où les apports de chacun se fondent.
  licence: Création réalisée à l'initiative et sous la direction d'une personne qui la divulgue sous son nom, les contributions se fondant dans l'ensemble. Cette personne, même morale, est investie des droits.
  articles: [cpi L113-2, cpi L113-5]
  contrasts: [œuvre de collaboration]
  related: [œuvre de l'esprit]
- headword: œuvre de collaboration
  domain: business
  minLevel: 6
  plain: Création faite de concert par plusieurs auteurs, comme une chanson, et qui leur appartient à tous.
  licence: Création à laquelle plusieurs personnes physiques ont concouru de façon concertée. Propriété commune des coauteurs, elle s'exploite de leur commun accord.
  articles: [cpi L113-2, cpi L113-3]
  contrasts: [œuvre collective, œuvre composite]
  related: [œuvre de l'esprit]
- headword: œuvre composite
  domain: business
  minLevel: 6
  plain: Création nouvelle qui en reprend une plus ancienne sans la participation de son auteur, comme une adaptation ou un remix.
  licence: Création nouvelle incorporant une création préexistante sans le concours de l'auteur de celle-ci. Elle appartient à celui qui l'a réalisée, sous réserve des droits du premier auteur.
  articles: [cpi L113-2, cpi L113-4]
  contrasts: [œuvre de collaboration]
  related: [œuvre de l'esprit]
- headword: droit moral
  domain: business
  minLevel: 5
  plain: Lien qu'un auteur garde toujours avec sa création, et qui lui permet d'exiger qu'on cite son nom et qu'on ne la déforme pas.
  licence: Ensemble des prérogatives extrapatrimoniales de l'auteur, comprenant divulgation, paternité, respect de l'œuvre et retrait ou repentir. Il est perpétuel, inaliénable et imprescriptible.
  articles: [cpi L121-1]
  contrasts: [droit de reproduction]
  related: [droit d'auteur, droit de divulgation]
- headword: droit de divulgation
  domain: business
  minLevel: 6
  plain: Pouvoir de l'auteur de décider seul si sa création sera montrée au public, quand et comment.
  licence: Prérogative morale réservant à l'auteur la décision et les conditions de la première communication de son œuvre au public. Elle s'épuise par son premier usage.
  articles: [cpi L121-2]
  related: [droit moral]
- headword: droit de reproduction
  domain: business
  minLevel: 5
  plain: Pouvoir de l'auteur d'autoriser ou d'interdire les copies de sa création, sur papier, sur disque ou dans un fichier.
  licence: Prérogative patrimoniale d'autoriser la fixation matérielle d'une œuvre par tout procédé permettant de la communiquer indirectement au public, numérisation comprise.
  articles: [cpi L122-3]
  contrasts: [droit de représentation]
  related: [droit d'auteur, copie privée]
- headword: droit de représentation
  domain: business
  minLevel: 5
  plain: Pouvoir de l'auteur d'autoriser ou d'interdire que sa création soit jouée, projetée ou diffusée devant un public.
  licence: Prérogative patrimoniale d'autoriser la communication d'une œuvre au public, notamment par exécution, projection, télédiffusion ou mise en ligne.
  articles: [cpi L122-2]
  contrasts: [droit de reproduction]
  related: [droit d'auteur]
- headword: droit de courte citation
  domain: business
  minLevel: 4
  plain: Possibilité de reprendre un petit passage d'une œuvre sans permission, en indiquant son auteur et sa source.
  licence: Exception autorisant un bref emprunt à une œuvre divulguée, justifié par un but critique, polémique, pédagogique, scientifique ou d'information. Le nom de l'auteur et la source doivent être indiqués.
  articles: [cpi L122-5]
  contrasts: [plagiat]
  related: [droit d'auteur]
- headword: copie privée
  domain: business
  minLevel: 4
  plain: Double d'une musique ou d'un film que l'on a le droit de faire pour son seul usage personnel.
  licence: Exception permettant de reproduire une œuvre, à partir d'une source licite, pour un usage strictement personnel. Elle est compensée par une rémunération prélevée sur les supports d'enregistrement.
  articles: [cpi L122-5, cpi L311-1]
  related: [droit de reproduction]
- headword: exception de parodie
  domain: business
  minLevel: 5
  plain: Liberté d'imiter une œuvre pour faire rire, sans demander la permission de son auteur.
  licence: Limite au monopole de l'auteur permettant le détournement humoristique d'une œuvre, pourvu qu'il s'en distingue de façon perceptible. Elle couvre aussi le pastiche et la caricature.
  articles: [cpi L122-5]
  related: [droit d'auteur, liberté d'expression]
- headword: liberté de panorama
  domain: business
  minLevel: 6
  plain: Possibilité pour un particulier de publier, sans but commercial, ses photos de bâtiments ou de sculptures installés dans la rue.
  licence: Exception, créée en 2016, permettant aux personnes physiques de reproduire et de diffuser sans usage commercial les œuvres architecturales et sculptures placées en permanence sur la voie publique.
  articles: [cpi L122-5]
  related: [droit d'auteur]
- headword: droit voisin
  domain: business
  minLevel: 5
  plain: Protection accordée à ceux qui font vivre une œuvre sans l'avoir créée, comme les chanteurs ou les producteurs.
  licence: Monopole reconnu aux auxiliaires de la création, tels les interprètes, les producteurs, les entreprises audiovisuelles et les éditeurs de presse. Il ne porte pas atteinte aux prérogatives des auteurs.
  articles: [cpi L211-1]
  variants: [droits voisins]
  contrasts: [droit d'auteur]
  related: [artiste-interprète, propriété littéraire et artistique]
- headword: artiste-interprète
  domain: business
  minLevel: 4
  plain: Personne qui joue, chante ou danse une œuvre, et dont l'accord est nécessaire pour enregistrer ou diffuser sa prestation.
  licence: Personne qui exécute une œuvre ou un numéro de variétés, de cirque ou de marionnettes, à l'exclusion du figurant. Elle jouit d'un droit moral et de droits patrimoniaux sur sa prestation.
  articles: [cpi L212-1]
  related: [droit voisin]
- headword: phonogramme
  domain: business
  minLevel: 6
  plain: Enregistrement de sons, par exemple d'une chanson, quel que soit le disque ou le fichier qui le porte.
  licence: Fixation d'une séquence de sons. Son producteur, qui a l'initiative et la responsabilité du premier enregistrement, bénéficie d'un droit voisin.
  articles: [cpi L213-1]
  related: [droit voisin]
- headword: contrat d'édition
  domain: business
  minLevel: 5
  plain: Accord par lequel un auteur permet à une maison de fabriquer et de vendre son livre, contre une part des ventes.
  licence: Convention écrite par laquelle un auteur cède le droit de fabriquer des exemplaires ou une version numérique de son œuvre, à charge pour le cessionnaire de la publier et de la diffuser.
  articles: [cpi L132-1]
  related: [droit de reproduction]
- headword: licence
  domain: business
  minLevel: 4
  plain: Permission d'utiliser une invention, une marque ou un logiciel, donnée par son propriétaire, souvent contre paiement.
  licence: Contrat par lequel le titulaire d'un droit intellectuel en concède l'exploitation, exclusive ou non, sans en transférer la propriété. Elle s'apparente à un louage.
  otherSenses: [{ domain: administrative, text: "Autorisation administrative nécessaire à certaines activités, comme l'exploitation d'un débit de boissons." }]
  related: [licence libre, propriété intellectuelle]
- headword: licence libre
  domain: business
  minLevel: 4
  plain: Permission donnée d'avance à tout le monde d'utiliser, de copier et de modifier une création, en respectant quelques conditions.
  licence: Autorisation non exclusive offerte à tous d'utiliser, de modifier et de redistribuer une œuvre ou un logiciel. L'auteur conserve ses droits, et en violer les conditions expose à l'action en contrefaçon.
  related: [licence, droit d'auteur]
- headword: plagiat
  domain: business
  minLevel: 3
  plain: Fait de recopier le travail de quelqu'un d'autre en le faisant passer pour le sien.
  licence: Appropriation de la création ou des idées d'autrui sans en indiquer l'origine. Sans être une qualification légale, il peut constituer une contrefaçon ou une faute civile ou disciplinaire.
  related: [contrefaçon, droit d'auteur]
- headword: dépôt légal
  domain: business
  minLevel: 5
  plain: Obligation de remettre à une institution, comme la Bibliothèque nationale, un exemplaire de ce que l'on publie.
  licence: Remise obligatoire à des organismes publics des documents mis à la disposition du public, en vue de leur conservation. Il ne conditionne pas la protection par le droit d'auteur.
  related: [œuvre de l'esprit]
- headword: activité inventive
  domain: business
  minLevel: 6
  plain: Qualité d'une solution technique qui n'était pas évidente pour un spécialiste, nécessaire pour obtenir un brevet.
  licence: Condition de brevetabilité remplie lorsque, pour un homme du métier, la solution ne découle pas de manière évidente de l'état de la technique.
  articles: [cpi L611-14]
  contrasts: [originalité, distinctivité]
  related: [brevet d'invention]
- headword: invention de salarié
  domain: business
  minLevel: 6
  plain: Trouvaille technique faite par un employé, qui appartient à son entreprise lorsqu'il était payé pour la chercher.
  licence: Création brevetable due à un employé. Réalisée dans sa mission, elle revient à l'employeur contre une rémunération supplémentaire ; hors mission, elle reste sienne, sauf attribution contre un juste prix.
  articles: [cpi L611-7]
  related: [brevet d'invention]
- headword: certificat d'obtention végétale
  domain: business
  minLevel: 7
  plain: Titre qui réserve au créateur d'une nouvelle variété de plante le droit d'en vendre les semences.
  licence: Titre conférant un monopole temporaire sur une variété de plante nouvelle, distincte, homogène et stable. Les tiers restent libres de l'utiliser pour en créer d'autres.
  acronym: COV
  related: [propriété industrielle, brevet d'invention]
- headword: dessins et modèles
  domain: business
  minLevel: 5
  plain: Protection de l'apparence d'un produit, comme la forme d'une chaise ou le motif d'un tissu.
  licence: Droit de propriété industrielle protégeant l'apparence d'un produit, si elle est nouvelle et présente un caractère propre. L'enregistrement vaut cinq ans, renouvelables jusqu'à vingt-cinq.
  articles: [cpi L511-1]
  contrasts: [brevet d'invention]
  related: [propriété industrielle]
- headword: distinctivité
  domain: business
  minLevel: 6
  plain: Capacité d'un nom ou d'un logo à faire reconnaître une entreprise, au lieu de simplement décrire le produit.
  licence: Aptitude d'un signe à identifier l'origine commerciale de produits ou de services, condition de validité de la marque. Absente des termes descriptifs ou usuels, elle peut s'acquérir par l'usage.
  articles: [cpi L711-2]
  synonyms: [caractère distinctif]
  related: [marque]
- headword: marque notoire
  domain: business
  minLevel: 6
  plain: Nom ou logo si connu du public qu'il est protégé même sans avoir été déposé.
  licence: Signe connu d'une large fraction du public, protégé sans enregistrement en vertu de la Convention de Paris. Il fait obstacle au dépôt d'un signe prêtant à confusion.
  related: [marque]
- headword: droit de priorité
  domain: business
  minLevel: 6
  plain: Délai pendant lequel celui qui a déposé un brevet ou une marque dans un pays peut l'étendre ailleurs sans être devancé.
  licence: Faculté de se prévaloir de la date d'un premier dépôt dans les autres États de l'Union de Paris. Elle dure douze mois pour les brevets, six pour les marques, dessins et modèles.
  related: [propriété industrielle]
- headword: appellation d'origine
  domain: business
  minLevel: 4
  plain: Nom de lieu réservé à un produit entièrement élaboré sur place et qui doit son caractère à ce terroir, comme le roquefort.
  licence: Dénomination géographique désignant un produit dont les caractères sont dus à un milieu, par ses facteurs naturels et humains. Toutes les étapes de production ont lieu dans l'aire délimitée.
  variants: [AOC, AOP]
  contrasts: [marque]
  related: [indication géographique protégée]
- headword: indication géographique protégée
  domain: business
  minLevel: 5
  plain: Label européen d'un produit réputé lié à une région, où se déroule au moins une étape de sa fabrication.
  licence: Signe européen désignant un produit dont une qualité ou la réputation est attribuable à sa provenance, une seule étape de production devant avoir lieu dans l'aire délimitée.
  acronym: IGP
  related: [appellation d'origine]
- headword: savoir-faire
  domain: business
  minLevel: 5
  plain: Ensemble de méthodes pratiques, nées de l'expérience et gardées secrètes, qu'une entreprise peut transmettre contre paiement.
  licence: Ensemble secret, substantiel et identifié de connaissances pratiques non brevetées. Sans faire l'objet d'un droit privatif, il est protégé par le contrat et le secret des affaires.
  synonyms: [know-how]
  contrasts: [brevet d'invention]
  related: [secret des affaires, contrat de franchise]
- headword: saisie-contrefaçon
  domain: business
  minLevel: 6
  plain: Visite surprise, autorisée par un juge, pour rassembler chez quelqu'un les preuves qu'il copie une création protégée.
  licence: Mesure probatoire ordonnée sur requête, permettant au titulaire d'un droit intellectuel de faire décrire ou appréhender les objets litigieux. Une action au fond doit suivre à bref délai.
  articles: [cpi L615-5]
  related: [contrefaçon]
- headword: nom de domaine
  domain: business
  minLevel: 4
  plain: Adresse facile à retenir d'un site internet, attribuée au premier qui la demande.
  licence: Identifiant alphanumérique d'un site, attribué pour une durée renouvelable au premier demandeur. Exploité, il constitue un signe distinctif protégé par l'action en concurrence déloyale.
  related: [marque, nom commercial]
- headword: plateforme en ligne
  domain: business
  minLevel: 4
  plain: Site ou application qui met des gens en relation ou diffuse leurs contenus, comme un réseau social ou une place de marché.
  licence: Service d'hébergement qui stocke et diffuse au public des informations à la demande de ses utilisateurs. Le règlement européen sur les services numériques lui impose des devoirs de transparence et de modération.
  related: [hébergeur internet]
- headword: hébergeur internet
  domain: business
  minLevel: 4
  plain: Entreprise qui garde sur ses ordinateurs les sites ou les contenus des autres, sans les choisir.
  licence: Intermédiaire technique qui stocke des contenus fournis par des tiers sans jouer de rôle actif. Il n'en répond que si, connaissant leur illicéité, il ne les retire pas promptement.
  variants: [hébergeur]
  contrasts: [directeur de publication]
  related: [plateforme en ligne]
- headword: directeur de publication
  domain: business
  minLevel: 5
  plain: Personne qui répond devant la justice de ce que fait paraître un journal ou un site.
  licence: Personne physique, en principe le représentant légal de l'éditeur, pénalement responsable comme auteur principal des infractions de presse. Elle est tenue d'insérer les droits de réponse.
  variants: [directeur de la publication]
  related: [liberté de la presse, droit de réponse]
- headword: règlement général sur la protection des données
  domain: business
  minLevel: 3
  plain: Texte européen qui encadre l'utilisation des informations sur les personnes et leur donne des droits pour les contrôler.
  licence: Texte de l'Union, applicable depuis le 25 mai 2018, qui régit les traitements d'informations relatives aux personnes physiques. Il remplace la plupart des formalités préalables par une obligation de démontrer sa conformité.
  acronym: RGPD
  related: [donnée à caractère personnel, règlement européen]
- headword: Commission nationale de l'informatique et des libertés
  domain: business
  minLevel: 3
  plain: Organisme indépendant qui veille en France à ce que les fichiers et les sites respectent la vie privée.
  licence: Autorité administrative indépendante créée par la loi du 6 janvier 1978, chargée de protéger les données personnelles. Elle conseille, reçoit les plaintes, contrôle et sanctionne.
  acronym: CNIL
  related: [autorité administrative indépendante, donnée à caractère personnel]
- headword: traitement de données à caractère personnel
  domain: business
  minLevel: 5
  plain: Toute utilisation d'informations sur des gens, comme les collecter, les classer, les conserver ou les transmettre.
  licence: Opération, automatisée ou non, portant sur des informations relatives à un individu identifiable, de la collecte à l'effacement. Elle exige une finalité déterminée et une base légale.
  related: [donnée à caractère personnel, responsable du traitement, profilage]
- headword: responsable du traitement
  domain: business
  minLevel: 5
  plain: Entreprise, administration ou personne qui décide pourquoi et comment des informations sur les gens sont utilisées.
  licence: Personne ou organisme qui détermine, seul ou conjointement, les finalités et les moyens d'une opération sur des données personnelles. Il doit en assurer et en démontrer la conformité.
  contrasts: [délégué à la protection des données personnelles]
  related: [traitement de données à caractère personnel]
- headword: délégué à la protection des données personnelles
  domain: business
  minLevel: 5
  plain: Personne chargée, dans un organisme, de conseiller et de vérifier que les fichiers respectent la vie privée.
  licence: Référent indépendant qui conseille un organisme, contrôle son respect du RGPD et sert de contact à l'autorité de contrôle. Sa désignation est obligatoire notamment dans le secteur public.
  acronym: DPO
  variants: [délégué à la protection des données]
  contrasts: [responsable du traitement]
  related: [règlement général sur la protection des données]
- headword: donnée sensible
  domain: business
  minLevel: 4
  plain: Information très intime sur quelqu'un, comme sa santé ou sa religion, qu'il est en principe interdit de collecter.
  licence: Information personnelle touchant notamment à l'origine, aux opinions, aux convictions, à la santé ou à la sexualité. Son traitement est interdit, sauf exceptions telles que le consentement explicite.
  related: [donnée à caractère personnel]
- headword: profilage
  domain: business
  minLevel: 5
  plain: Analyse automatique des informations sur une personne pour deviner ses goûts, ses habitudes ou son comportement.
  licence: Traitement automatisé de données personnelles visant à évaluer ou à prédire certains aspects d'un individu, tels sa solvabilité, sa santé ou ses préférences.
  related: [traitement de données à caractère personnel]
- headword: pseudonymisation
  domain: business
  minLevel: 6
  plain: Remplacement des noms par des codes dans un fichier, la clé permettant de retrouver les personnes étant gardée à part.
  licence: Traitement empêchant d'attribuer des données à un individu sans informations supplémentaires conservées séparément. Réversible, à la différence de l'anonymisation, il ne libère pas son auteur du RGPD.
  related: [donnée à caractère personnel]
- headword: droit à l'oubli
  domain: business
  minLevel: 3
  plain: Possibilité de demander que des informations sur soi soient effacées d'un site ou retirées d'un moteur de recherche.
  licence: Faculté d'obtenir l'effacement ou le déréférencement de données personnelles devenues inutiles ou illicitement traitées. Elle se concilie avec la liberté d'information (CJUE, Google Spain, 2014).
  contrasts: [droit à la portabilité]
  related: [règlement général sur la protection des données]
- headword: droit à la portabilité
  domain: business
  minLevel: 5
  plain: Possibilité de récupérer les informations que l'on a confiées à un service pour les transférer chez un autre.
  licence: Faculté de recevoir dans un format lisible par machine les données personnelles que l'on a fournies et de les transmettre ailleurs. Elle vise les traitements automatisés fondés sur le consentement ou un contrat.
  contrasts: [droit à l'oubli]
  related: [règlement général sur la protection des données]
- headword: épuisement des droits
  domain: business
  minLevel: 6
  plain: Règle selon laquelle une marque ou un auteur ne peut plus s'opposer à la revente d'un exemplaire déjà vendu avec son accord.
  licence: Perte, par le titulaire d'un monopole intellectuel, du contrôle de la revente des exemplaires commercialisés avec son consentement dans l'Espace économique européen.
  articles: [cpi L713-4]
  related: [propriété intellectuelle, marché intérieur]
