- headword: profilage
  english: profiling
  domain: regulation
  minLevel: 4
  texts: |
    Fait de deviner les goûts et les habitudes de quelqu'un à partir des traces qu'il laisse.
    Analyse automatique des données d'une personne pour en dresser le portrait et prévoir ses intérêts, sa santé ou son comportement.
    Traitement automatisé de données personnelles visant à évaluer certains aspects d'une personne, comme sa situation économique, ses préférences ou ses déplacements. Défini par le RGPD, il n'aboutit pas nécessairement à une décision.
    Il ne relève de l'article 22 que s'il fonde une décision exclusivement automatisée aux effets significatifs. Les informations déduites sont elles-mêmes personnelles, voire sensibles ; dans le règlement sur l'IA, un système de l'annexe III qui le pratique est toujours considéré comme à haut risque.
  related: [décision individuelle automatisée, notation de crédit, notation sociale, traitement de données personnelles]
- headword: consentement
  english: consent
  domain: regulation
  minLevel: 3
  texts: |
    Vrai « oui », donné librement, avant que quelqu'un utilise nos informations ou nos photos.
    Accord clair qu'une personne bien informée donne à l'utilisation de ses données, et qu'elle peut retirer à tout moment.
    Manifestation de volonté libre, spécifique, éclairée et univoque par laquelle une personne accepte un traitement. Le RGPD exige un acte positif : le silence ou une case précochée ne suffisent pas.
    Le responsable doit pouvoir le prouver, et un déséquilibre manifeste, comme envers un employeur, en compromet la liberté. Son retrait, aussi simple que son octroi, ne vaut que pour l'avenir ; il est en pratique impossible à recueillir pour un corpus moissonné sur le Web.
  related: [base légale, intérêt légitime, droit d'opposition, droit à l'image]
- headword: donnée sensible
  english: sensitive data
  domain: regulation
  aliases: [catégorie particulière de données]
  minLevel: 4
  texts: |
    Renseignement très intime, comme une maladie ou une religion, que la loi protège encore plus que les autres.
    Information dont l'utilisation est en principe interdite, car elle touche par exemple à la santé, aux croyances, à l'origine ou à la sexualité.
    Information relevant des catégories particulières de l'article 9 du RGPD, dont le traitement est interdit sauf exception. Elles couvrent origine, opinions politiques, convictions, appartenance syndicale, génétique, biométrie identifiante, santé et sexualité.
    Il faut cumuler une base légale et une dérogation, comme le consentement explicite ou une publication manifeste par l'intéressé. La Cour de justice étend le régime aux informations qui révèlent indirectement ces traits, ce qui rend sa frontière incertaine face aux capacités d'inférence des modèles.
  related: [donnée à caractère personnel, donnée biométrique, attribut protégé]
- headword: traitement de données personnelles
  english: personal data processing
  domain: regulation
  minLevel: 4
  texts: |
    Tout ce qu'on peut faire avec des renseignements sur quelqu'un : les noter, les garder, les envoyer, les effacer.
    N'importe quelle opération portant sur des informations relatives à une personne, de leur collecte à leur destruction, même sur papier.
    Toute opération, automatisée ou non, appliquée à des informations sur une personne identifiée ou identifiable : collecte, conservation, consultation, communication ou effacement. Elle est définie à l'article 4 du RGPD.
    Moissonnage, annotation, entraînement et inférence peuvent constituer des opérations distinctes, chacune avec sa finalité et sa base légale ; l'anonymisation en est une aussi. Le caractère public des informations n'écarte pas le RGPD, à la différence d'une activité strictement personnelle ou domestique.
  related: [donnée à caractère personnel, responsable du traitement, base légale, profilage]
- headword: responsable du traitement
  english: data controller
  domain: regulation
  aliases: [responsable de traitement]
  minLevel: 5
  texts: |
    Celui qui décide pourquoi et comment on utilise des renseignements sur des gens.
    Organisation ou personne qui choisit le but et la manière d'utiliser des données personnelles, et qui doit en répondre.
    Personne ou organisme qui détermine, seul ou conjointement, les finalités et les moyens d'une opération sur des données personnelles. L'essentiel des obligations du RGPD pèse sur lui.
    La qualification est fonctionnelle : elle suit l'influence réelle sur les finalités et les moyens essentiels, quels que soient les contrats, et n'exige pas l'accès aux données. En IA, elle s'apprécie phase par phase, développeur et utilisateur pouvant répondre séparément ou conjointement.
  related: [sous-traitant, délégué à la protection des données, principe de responsabilité, déployeur]
- headword: sous-traitant
  english: data processor
  domain: regulation
  minLevel: 5
  texts: |
    Entreprise qui s'occupe des fichiers d'une autre, en obéissant à ses consignes.
    Prestataire, comme un hébergeur, qui manipule des données personnelles pour un client et seulement selon ses instructions.
    Personne ou organisme qui opère sur des données personnelles pour le compte d'un responsable, sur instruction documentée. L'article 28 du RGPD impose un contrat fixant ses obligations.
    Il a des devoirs propres de sécurité et d'assistance, et ne peut recourir à un autre prestataire sans autorisation écrite. S'il poursuit ses propres finalités, par exemple en entraînant ses modèles sur les requêtes de ses clients, il devient responsable de ce traitement.
  related: [responsable du traitement, transfert international de données, informatique en nuage]
- headword: personne concernée
  english: data subject
  domain: regulation
  minLevel: 5
  texts: |
    Celui ou celle dont parlent les renseignements gardés dans un fichier.
    Individu auquel se rapportent des données, et à qui la loi donne des droits pour en garder le contrôle.
    Individu identifié ou identifiable, directement ou non, auquel se rapportent des données traitées. Il est titulaire des droits prévus par le RGPD, quelle que soit sa nationalité.
    Le RGPD ne protège ni les personnes morales ni les défunts, sous réserve du droit national. Pour un modèle, la notion couvre les utilisateurs comme les tiers cités dans le corpus ou les sorties ; l'article 11 dispense de conserver des identifiants à la seule fin de répondre à leurs demandes.
  related: [donnée à caractère personnel, responsable du traitement, droit d'accès]
- headword: délégué à la protection des données
  english: data protection officer
  domain: regulation
  acronym: DPO
  aliases: [DPD]
  minLevel: 5
  texts: |
    Conseiller qui veille, dans une entreprise ou une mairie, au respect des informations privées des gens.
    Spécialiste désigné par une organisation pour la conseiller sur le RGPD et servir de contact au public comme à la CNIL.
    Expert interne ou externe qui conseille un organisme, y contrôle le respect du RGPD et coopère avec l'autorité de contrôle. Il ne reçoit aucune instruction dans l'exercice de ses missions.
    Sa désignation s'impose aux organismes publics et à ceux dont l'activité de base implique, à grande échelle, un suivi régulier et systématique ou des données sensibles. Il ne répond pas personnellement des manquements de l'organisme et ne peut occuper une fonction où il déterminerait les finalités des traitements.
  related: [responsable du traitement, CNIL, analyse d'impact relative à la protection des données]
- headword: base légale
  english: legal basis
  domain: regulation
  aliases: [base juridique]
  minLevel: 5
  texts: |
    Bonne raison, prise dans une liste officielle, qu'il faut avoir pour utiliser des renseignements sur quelqu'un.
    Justification, choisie parmi les six que prévoit le RGPD, sans laquelle il est interdit d'utiliser des données personnelles.
    Fondement qui rend licite un traitement, parmi les six qu'énumère l'article 6 du RGPD. Ce sont le consentement, le contrat, l'obligation légale, les intérêts vitaux, la mission d'intérêt public et l'intérêt légitime.
    Sans hiérarchie entre eux, ces fondements se choisissent avant le traitement, pour chaque finalité, et déterminent les droits ouverts, comme l'opposition ou la portabilité. Hors consentement, tous exigent la nécessité : inscrire l'entraînement d'un modèle dans des conditions générales ne le rend pas nécessaire au contrat.
  related: [consentement, intérêt légitime, limitation des finalités]
- headword: intérêt légitime
  english: legitimate interest
  domain: regulation
  minLevel: 5
  texts: |
    Raison d'utiliser des renseignements sans demander la permission, quand on en a besoin et que cela gêne peu les gens.
    Motif qui permet à une organisation d'utiliser des données sans accord préalable, si les droits des personnes ne pèsent pas plus lourd que son besoin.
    Fondement du RGPD reposant sur une mise en balance entre le but poursuivi et les droits des personnes. Il suppose un objectif licite et réel, et un traitement nécessaire pour l'atteindre.
    L'avis 28/2024 du Comité européen de la protection des données l'admet au cas par cas pour les modèles d'IA, selon les attentes raisonnables des personnes et les mesures d'atténuation. Il ouvre un droit d'opposition, ne suffit pas pour les données sensibles et ne couvre pas les missions des autorités publiques.
  related: [base légale, consentement, droit d'opposition]
- headword: limitation des finalités
  english: purpose limitation
  domain: regulation
  aliases: [principe de finalité]
  minLevel: 5
  texts: |
    Règle disant qu'un renseignement demandé pour une chose ne doit pas servir à tout autre chose.
    Principe qui oblige à annoncer dans quel but on collecte des données, puis à ne pas les détourner de ce but.
    Principe du RGPD imposant des objectifs déterminés, explicites et légitimes, et interdisant toute réutilisation incompatible avec eux. Il commande le choix des données et leur durée de conservation.
    La compatibilité dépend du lien entre les objectifs, du contexte, de la nature des données, des conséquences et des garanties ; la recherche scientifique bénéficie d'une présomption favorable. Pour un modèle polyvalent, la CNIL demande de préciser au moins le type de système et ses capacités envisageables.
  related: [minimisation des données, limitation de la conservation, base légale]
- headword: minimisation des données
  english: data minimisation
  domain: regulation
  minLevel: 4
  texts: |
    Règle qui demande de ne réclamer aux gens que les renseignements vraiment utiles.
    Principe selon lequel on ne collecte que les informations nécessaires : une application de lampe de poche n'a pas besoin de nos contacts.
    Principe de l'article 5 du RGPD exigeant des informations adéquates, pertinentes et limitées à ce que requiert la finalité. Il porte sur leur quantité comme sur leur précision.
    Il n'interdit pas les grands corpus, mais oblige à justifier les sources et les variables, à filtrer l'inutile et à envisager des données synthétiques ou pseudonymisées. Il entre en tension avec l'exploration statistique et avec la mesure des biais, qui réclame des attributs supplémentaires.
  related: [limitation des finalités, limitation de la conservation, protection des données dès la conception]
- headword: limitation de la conservation
  english: storage limitation
  domain: regulation
  minLevel: 5
  texts: |
    Règle qui interdit de garder pour toujours des renseignements sur les gens.
    Principe qui oblige à effacer ou à rendre anonymes les données personnelles dès qu'on n'en a plus besoin.
    Principe du RGPD selon lequel des données ne restent sous une forme identifiante que le temps nécessaire à leur finalité. Le responsable fixe et justifie cette durée.
    La pratique distingue base active et archivage intermédiaire, et le texte admet, sous garanties, des durées plus longues pour les archives d'intérêt public, la recherche et la statistique. Garder un corpus pour l'audit doit être justifié ; le supprimer ne règle pas le sort de ce que le modèle a mémorisé.
  related: [minimisation des données, droit à l'effacement, limitation des finalités]
- headword: principe de responsabilité
  english: accountability
  domain: regulation
  aliases: [redevabilité]
  minLevel: 5
  texts: |
    Devoir de suivre les règles, et aussi d'être toujours capable de le prouver.
    Obligation pour une organisation de veiller elle-même au respect du RGPD et de pouvoir le démontrer à tout moment.
    Exigence du RGPD selon laquelle celui qui décide d'un traitement doit en assurer la conformité et être en mesure de la démontrer. Elle a remplacé l'essentiel des déclarations préalables.
    Posé aux articles 5 et 24, il fait peser la charge de la preuve sur l'organisme et se traduit par un registre, des analyses d'impact et des mesures proportionnées au risque. Il se distingue de l'obligation de réparer : un manquement peut être sanctionné sans aucun dommage.
  related: [responsable du traitement, protection des données dès la conception, traçabilité]
- headword: protection des données dès la conception
  english: data protection by design
  domain: regulation
  aliases: [privacy by design]
  minLevel: 5
  texts: |
    Idée de penser aux secrets des gens dès qu'on dessine une application, et pas après.
    Obligation d'intégrer le respect de la vie privée dans un produit dès les premiers plans, plutôt que de l'ajouter une fois celui-ci terminé.
    Obligation d'intégrer les principes du RGPD par des mesures techniques et organisationnelles, dès le choix des moyens d'un traitement. L'article 25 y joint des réglages protecteurs par défaut.
    Elle s'apprécie selon l'état des connaissances, les coûts et les risques, et pèse sur le responsable plutôt que sur l'éditeur de l'outil. En apprentissage, elle est décisive, car filtrage, déduplication et confidentialité différentielle ne peuvent être appliqués rétroactivement à des poids déjà entraînés.
  related: [minimisation des données, principe de responsabilité, pseudonymisation, analyse d'impact relative à la protection des données]
- headword: analyse d'impact relative à la protection des données
  english: data protection impact assessment
  domain: regulation
  acronym: AIPD
  aliases: [DPIA]
  minLevel: 5
  texts: |
    Étude faite avant de créer un fichier délicat, pour prévoir les dangers pour la vie privée.
    Étude exigée par le RGPD avant une utilisation risquée d'informations personnelles, pour en mesurer les dangers et choisir des protections.
    Évaluation préalable qu'impose l'article 35 du RGPD aux traitements susceptibles d'engendrer un risque élevé. Elle décrit l'opération, apprécie sa nécessité et sa proportionnalité, puis définit les mesures de réduction.
    Les lignes directrices européennes la requièrent en général dès que deux critères sur neuf sont réunis, tels que notation, grande échelle ou usage innovant. Le risque s'évalue pour les personnes, non pour l'organisme ; s'il reste élevé, l'autorité de contrôle doit être consultée avant de commencer.
  related: [analyse d'impact sur les droits fondamentaux, principe de responsabilité, délégué à la protection des données, protection des données dès la conception]
- headword: anonymisation
  english: anonymisation
  domain: regulation
  minLevel: 4
  texts: |
    Transformation d'un fichier pour que plus personne ne puisse savoir de qui il parle.
    Modification irréversible de données, qui rend impossible en pratique de retrouver les personnes auxquelles elles se rapportent.
    Traitement qui empêche l'identification des personnes par tout moyen raisonnablement susceptible d'être utilisé. Son résultat sort du champ du RGPD ; retirer les noms ne suffit pas.
    Les autorités européennes l'éprouvent par trois critères : individualisation, corrélation et inférence, à réexaminer selon l'évolution des techniques. Un modèle entraîné sur des données personnelles n'est pas anonyme d'office : la probabilité de les en extraire, directement ou par requêtes, doit être insignifiante.
  related: [pseudonymisation, désanonymisation, k-anonymat, confidentialité différentielle]
- headword: pseudonymisation
  english: pseudonymisation
  domain: regulation
  minLevel: 4
  texts: |
    Fait de remplacer les noms par des numéros, en gardant à part la liste qui permet de les retrouver.
    Protection réversible qui remplace l'identité des personnes par des codes, la clé de correspondance étant conservée séparément.
    Traitement après lequel des données ne peuvent être attribuées à une personne sans informations supplémentaires, conservées séparément et protégées. Pour qui détient celles-ci, elles restent soumises au RGPD.
    Un hachage sans clé d'identifiants prévisibles s'inverse par énumération, et les attributs restants permettent souvent des recoupements. Dans l'affaire opposant le Contrôleur européen au Conseil de résolution unique, la Cour de justice a admis en 2025 que le résultat puisse être non personnel pour un destinataire incapable de réidentifier.
  related: [anonymisation, désanonymisation, donnée à caractère personnel]
- headword: droit d'accès
  english: right of access
  domain: regulation
  minLevel: 4
  texts: |
    Possibilité de demander à une entreprise : « Montrez-moi tout ce que vous savez sur moi. »
    Faculté pour chacun de savoir si un organisme détient des données à son sujet, de les consulter et d'apprendre à quoi elles servent.
    Prérogative, prévue à l'article 15 du RGPD, d'obtenir la confirmation d'un traitement, une copie des données et des informations sur leurs finalités, leurs destinataires et leur source.
    La demande n'a pas à être motivée et appelle une réponse sous un mois, prolongeable de deux. Elle couvre les données déduites, dans le respect des droits d'autrui ; retrouver une personne dans un corpus non structuré peut exiger qu'elle fournisse des indications supplémentaires.
  related: [droit à la portabilité, droit à l'explication, droit de rectification, personne concernée]
- headword: droit de rectification
  english: right to rectification
  domain: regulation
  minLevel: 4
  texts: |
    Possibilité de faire corriger une erreur écrite sur soi dans un fichier.
    Faculté d'exiger qu'un organisme corrige ou complète les informations fausses ou incomplètes qu'il détient à notre sujet.
    Prérogative, prévue à l'article 16 du RGPD, d'obtenir dans les meilleurs délais la correction de données personnelles inexactes. Elle met en œuvre le principe d'exactitude.
    L'exactitude s'apprécie au regard de la finalité, et la correction doit en principe être notifiée aux destinataires. Un modèle génératif qui invente une biographie n'a pas de fiche à modifier : l'édition des poids reste peu fiable, et un filtre de sortie masque l'erreur sans la corriger.
  related: [droit d'accès, droit à l'effacement, hallucination]
- headword: droit à l'effacement
  english: right to erasure
  domain: regulation
  aliases: [droit à l'oubli]
  minLevel: 3
  texts: |
    Possibilité de demander à un site de supprimer nos photos ou nos renseignements.
    Faculté d'obtenir la suppression de ses données personnelles, par exemple quand elles ne sont plus utiles ou ont été collectées illégalement.
    Prérogative, prévue à l'article 17 du RGPD, d'obtenir la suppression de données devenues inutiles, privées de fondement ou traitées illicitement. Elle cède notamment devant la liberté d'expression et les obligations légales.
    L'arrêt Google Spain de 2014 en a consacré une forme, le déréférencement. Retirer un exemple du corpus ne l'ôte pas des poids : si le modèle n'est pas anonyme, il faut envisager un réentraînement ou, lorsque celui-ci est disproportionné, des filtres dont l'efficacité doit être démontrée.
  related: [droit d'opposition, droit de rectification, désapprentissage, limitation de la conservation]
- headword: droit d'opposition
  english: right to object
  domain: regulation
  minLevel: 4
  texts: |
    Possibilité de dire « arrêtez » à une entreprise qui utilise nos renseignements, par exemple pour de la publicité.
    Faculté de refuser qu'un organisme continue d'utiliser nos données pour un usage qu'il avait décidé sans demander notre accord.
    Prérogative, prévue à l'article 21 du RGPD, de faire cesser, en raison de sa situation particulière, un traitement fondé sur l'intérêt légitime ou une mission d'intérêt public.
    Le responsable ne peut poursuivre qu'en démontrant des motifs légitimes et impérieux, ou pour des droits en justice ; en matière de prospection, le refus est inconditionnel. Un entraînement étant difficilement réversible, offrir ce choix en amont et sans condition pèse dans la mise en balance des intérêts.
  related: [intérêt légitime, droit à l'effacement, consentement, réserve de droits]
- headword: droit à la portabilité
  english: right to data portability
  domain: regulation
  minLevel: 4
  texts: |
    Possibilité d'emporter ses listes et ses photos quand on change d'application, comme dans un déménagement.
    Faculté de récupérer ses données dans un format réutilisable, afin de les transmettre à un service concurrent.
    Prérogative, prévue à l'article 20 du RGPD, de recevoir les données que l'on a fournies dans un format structuré et lisible par machine, et de les transmettre à un autre responsable.
    Il ne vaut que pour les traitements automatisés fondés sur le consentement ou le contrat. Selon les autorités européennes, il couvre les données déclarées et observées, non les profils déduits ; la transmission directe n'est due que si elle est techniquement possible.
  related: [droit d'accès, règlement sur les données, règlement sur les marchés numériques]
- headword: droit à l'explication
  english: right to explanation
  domain: regulation
  minLevel: 4
  texts: |
    Possibilité de demander pourquoi une machine a pris une décision importante à notre sujet.
    Faculté d'obtenir, en termes compréhensibles, les raisons d'une décision prise par un algorithme ou avec son aide.
    Prérogative d'une personne de connaître la logique et les principaux éléments d'une décision automatisée qui l'affecte. Elle découle de l'article 15 du RGPD et de l'article 86 du règlement (UE) 2024/1689.
    Longtemps discuté, il a été reconnu sous le RGPD par l'arrêt Dun & Bradstreet Austria de 2025 : il faut exposer la procédure et les principes concrètement appliqués, et livrer une formule ne suffit pas. Le secret des affaires appelle une mise en balance par le juge ou l'autorité.
  references: |
    Selbst et Powles | Meaningful Information and the Right to Explanation | 2017
  related: [décision individuelle automatisée, droit d'accès, explicabilité, recours algorithmique]
- headword: violation de données
  english: data breach
  domain: regulation
  minLevel: 4
  texts: |
    Accident ou piratage au cours duquel des renseignements sur des gens sont volés, perdus ou dévoilés.
    Incident de sécurité qui entraîne la perte, la modification ou la divulgation d'informations personnelles, par erreur ou par malveillance.
    Incident de sécurité qui compromet la confidentialité, l'intégrité ou la disponibilité d'informations personnelles. Au sens du RGPD, un courriel mal adressé peut en être un, tout comme une attaque par rançongiciel.
    L'article 33 du RGPD, dans sa rédaction de 2016, impose de la notifier à l'autorité si possible sous 72 heures, sauf risque improbable ; les personnes sont averties en cas de risque élevé. Chaque violation doit être documentée, et l'extraction d'informations mémorisées par un modèle peut en constituer une.
  related: [incident grave, cybersécurité, CNIL, extraction de données d'entraînement]
- headword: transfert international de données
  english: international data transfer
  domain: regulation
  minLevel: 5
  texts: |
    Envoi de renseignements sur des gens vers un pays situé hors d'Europe.
    Communication d'informations personnelles à un organisme situé hors de l'Espace économique européen, permise seulement à certaines conditions.
    Mise à disposition d'informations personnelles auprès d'un destinataire d'un pays tiers. Le chapitre V du RGPD exige une décision d'adéquation, des garanties appropriées ou, à défaut, une dérogation.
    L'arrêt Schrems II de 2020 exige une protection substantiellement équivalente : les clauses types doivent s'accompagner d'un examen du droit local et, au besoin, de mesures supplémentaires. Un simple accès à distance par une entité étrangère suffit, comme l'envoi d'un prompt nominatif à un prestataire d'un pays tiers.
  related: [CLOUD Act, règlement général sur la protection des données, sous-traitant, souveraineté numérique]
- headword: loi Informatique et Libertés
  english: French Data Protection Act
  domain: regulation
  minLevel: 4
  texts: |
    Texte français de 1978 qui protège les gens contre les abus des fichiers d'ordinateur.
    Texte français de 1978 qui a créé la CNIL et donné à chacun des droits sur les fichiers qui le concernent.
    Texte français du 6 janvier 1978 encadrant les traitements de données personnelles, adopté après la polémique sur le projet d'interconnexion SAFARI. Il complète désormais le RGPD.
    Elle interdisait dès l'origine de fonder sur le seul profil automatisé une décision appréciant un comportement humain. Refondue en 2004 puis en 2018, elle exerce les marges nationales du RGPD, transpose la directive dite police-justice et régit les fichiers intéressant la sûreté de l'État.
  related: [CNIL, règlement général sur la protection des données, loi pour une République numérique]
- headword: loi pour une République numérique
  english: French Digital Republic Act
  domain: regulation
  aliases: [loi Lemaire]
  minLevel: 5
  texts: |
    Texte français de 2016 qui oblige l'administration à partager ses informations et à expliquer ses calculs automatiques.
    Texte français de 2016 qui impose l'ouverture des données publiques et permet de connaître les règles des algorithmes utilisés par l'administration.
    Texte français du 7 octobre 2016 instaurant l'ouverture par défaut des données publiques et la transparence des décisions administratives algorithmiques. Il range les codes sources parmi les documents administratifs.
    Une décision individuelle fondée, même partiellement, sur un algorithme doit le mentionner, et ses règles et principales caractéristiques sont communiquées sur demande. Codifiées dans le code des relations entre le public et l'administration, ces obligations cèdent devant les secrets protégés et sont inégalement appliquées.
  related: [données ouvertes, droit à l'explication, loi Informatique et Libertés, transparence algorithmique]
- headword: Comité européen de la protection des données
  english: European Data Protection Board
  domain: regulation
  acronym: CEPD
  aliases: [EDPB]
  minLevel: 5
  texts: |
    Réunion des gardiens de la vie privée de tous les pays de l'Union.
    Organe qui rassemble la CNIL et ses homologues de l'Union pour que le RGPD soit appliqué partout de la même façon.
    Organe indépendant de l'Union réunissant les autorités nationales de contrôle, chargé de l'application cohérente du RGPD. Il a succédé en 2018 au groupe de travail dit G29.
    Ses lignes directrices ne lient pas les juges, mais ses décisions tranchent de façon contraignante les différends entre autorités. Son avis 28/2024 traite de l'anonymat des modèles d'IA et de l'intérêt légitime. Il se distingue du Contrôleur européen, de même sigle français, qui surveille les institutions de l'Union.
  related: [CNIL, Comité européen de l'intelligence artificielle, règlement général sur la protection des données]
- headword: règlement sur les services numériques
  english: Digital Services Act
  domain: regulation
  acronym: DSA
  minLevel: 4
  texts: |
    Loi européenne qui oblige les réseaux sociaux à lutter contre les messages interdits et à protéger les enfants.
    Texte européen qui impose aux plateformes de traiter les contenus illégaux et d'expliquer leur modération et leurs recommandations.
    Règlement (UE) 2022/2065, qui fixe les devoirs de diligence des intermédiaires en ligne : signalement des contenus illicites, motivation des retraits, transparence de la publicité et des recommandations.
    À partir de 45 millions d'utilisateurs mensuels dans l'Union, les plateformes et moteurs désignés doivent évaluer leurs risques systémiques, subir des audits, ouvrir des données aux chercheurs et offrir une recommandation sans profilage. Il exclut toute obligation générale de surveillance ; l'amende peut atteindre 6 % du chiffre d'affaires mondial.
  related: [règlement sur les marchés numériques, modération de contenu, interface trompeuse, amplification algorithmique]
- headword: règlement sur les marchés numériques
  english: Digital Markets Act
  domain: regulation
  acronym: DMA
  minLevel: 5
  texts: |
    Loi européenne qui empêche les géants d'Internet de barrer la route à leurs concurrents.
    Texte européen qui interdit aux plus grandes plateformes de favoriser leurs propres services ou d'enfermer leurs utilisateurs.
    Règlement (UE) 2022/1925, qui soumet les contrôleurs d'accès à des obligations préalables afin de préserver une concurrence ouverte et équitable. Il encadre autopréférence, croisement de données et interopérabilité.
    Contrairement au droit de la concurrence, il n'exige la preuve ni d'une position dominante ni d'effets, et prévoit des amendes de 10 % du chiffre d'affaires mondial au plus, doublées en cas de récidive. La liste de 2022 vise moteurs de recherche, assistants virtuels et nuage, non les modèles d'IA comme tels.
  related: [règlement sur les services numériques, règlement sur les données, droit à la portabilité]
- headword: règlement sur les données
  english: Data Act
  domain: regulation
  minLevel: 5
  texts: |
    Loi européenne qui permet de récupérer les informations produites par sa voiture ou sa montre connectée.
    Texte européen qui donne aux utilisateurs d'objets connectés l'accès aux informations que ceux-ci produisent et facilite le changement d'hébergeur.
    Règlement (UE) 2023/2854, qui organise l'accès aux informations générées par les produits connectés et leur partage avec des tiers. Il facilite aussi le changement de service d'informatique en nuage.
    Il crée des droits d'usage plutôt qu'une propriété et couvre les mesures brutes ou prétraitées, personnelles ou non, mais pas les informations déduites par des algorithmes propriétaires. Le RGPD prévaut en cas de conflit, et les éléments obtenus ne peuvent servir à développer un produit connecté concurrent.
  related: [règlement sur la gouvernance des données, droit à la portabilité, Internet des objets]
- headword: règlement sur la gouvernance des données
  english: Data Governance Act
  domain: regulation
  acronym: DGA
  minLevel: 6
  texts: |
    Loi européenne de 2022 conçue pour aider à partager volontairement des informations grâce à des intermédiaires de confiance.
    Texte européen de 2022 qui a créé un cadre pour les intermédiaires du partage d'informations et pour leur don dans l'intérêt général.
    Règlement (UE) 2022/868, adopté pour encadrer la réutilisation d'informations protégées du secteur public, les services d'intermédiation et le partage altruiste.
    Dans sa rédaction de 2022, il ne crée aucune obligation d'autoriser la réutilisation et ne fournit pas de base légale au sens du RGPD. Il mise sur la neutralité des intermédiaires, qui ne peuvent exploiter pour leur compte ce qu'ils transmettent, et sur des environnements de traitement sécurisés.
  related: [règlement sur les données, données ouvertes, gouvernance des données, espace européen des données de santé]
- headword: règlement sur la cyberrésilience
  english: Cyber Resilience Act
  domain: regulation
  acronym: CRA
  minLevel: 6
  texts: |
    Loi européenne qui oblige les fabricants d'objets connectés et de logiciels à les protéger contre les pirates.
    Texte européen qui impose de concevoir des logiciels et des appareils connectés résistants au piratage, puis d'en corriger les failles.
    Règlement (UE) 2024/2847, qui fixe des exigences de sécurité informatique pour les produits comportant des éléments numériques. Il impose la gestion des vulnérabilités pendant une période d'assistance.
    Le fabricant établit une nomenclature logicielle et signale les vulnérabilités activement exploitées ; le logiciel libre fourni hors activité commerciale y échappe. Pour un système d'IA à haut risque, le respect de ses exigences peut valoir conformité au volet cybersécurité du règlement sur l'IA.
  related: [cybersécurité, marquage CE, règlement sur les machines]
- headword: règlement sur les machines
  english: Machinery Regulation
  domain: regulation
  minLevel: 6
  texts: |
    Loi européenne qui veille à ce que les robots d'usine et les engins ne blessent personne.
    Texte européen de 2023 qui fixe les règles de sécurité des équipements motorisés, y compris les robots capables d'apprendre.
    Règlement (UE) 2023/1230, qui définit les exigences essentielles de santé et de sécurité des équipements mécaniques. Adopté pour succéder à la directive 2006/42/CE, il prend en compte logiciels et autonomie.
    Les composants de sécurité au comportement auto-évolutif fondé sur l'apprentissage automatique y sont soumis à une évaluation par un tiers. Le système de commande ne doit pas faire sortir l'équipement de sa tâche ni de son espace de mouvement définis, et doit résister aux tentatives de corruption.
  related: [composant de sécurité, marquage CE, cobot, règlement européen sur l'IA]
- headword: espace européen des données de santé
  english: European Health Data Space
  domain: regulation
  acronym: EHDS
  minLevel: 6
  texts: |
    Projet de l'Union pour que le dossier d'un malade le suive partout et aide aussi les chercheurs.
    Cadre de l'Union destiné à rendre les dossiers médicaux accessibles d'un pays à l'autre et réutilisables pour la recherche.
    Cadre créé par le règlement (UE) 2025/327 pour l'échange des dossiers médicaux électroniques. Il distingue l'utilisation primaire, pour les soins, de l'utilisation secondaire, notamment pour la recherche et l'entraînement d'algorithmes.
    La réutilisation suppose l'autorisation d'un organisme responsable de l'accès et s'effectue en environnement sécurisé, sous forme anonymisée ou pseudonymisée. Publicité et décisions défavorables aux personnes sont exclues ; le droit de refus reconnu aux patients peut introduire un biais de sélection.
  related: [donnée sensible, règlement sur la gouvernance des données, logiciel dispositif médical]
- headword: logiciel dispositif médical
  english: software as a medical device
  domain: regulation
  acronym: SaMD
  minLevel: 6
  texts: |
    Programme qui aide à trouver ou à soigner une maladie, et qu'on contrôle comme un appareil d'hôpital.
    Application destinée à diagnostiquer, surveiller ou traiter un patient, soumise pour cela aux mêmes règles que le matériel de santé.
    Programme que son fabricant destine à une finalité de diagnostic, de pronostic ou de traitement, et qui relève à ce titre du règlement (UE) 2017/745. Les applications de simple bien-être en sont exclues.
    La règle 11 classe l'aide à la décision diagnostique ou thérapeutique au moins en IIa, ce qui impose un organisme notifié et entraîne, pour une IA, la qualification de haut risque. Une bonne exactitude rétrospective ne tient pas lieu d'évaluation clinique, et tout réentraînement relève de la maîtrise des modifications.
  related: [système d'IA à haut risque, organisme notifié, marquage CE]
- headword: responsabilité du fait des produits défectueux
  english: product liability
  domain: regulation
  minLevel: 5
  texts: |
    Règle qui oblige un fabricant à payer les dégâts causés par son objet mal conçu ou mal fabriqué.
    Obligation pour un fabricant d'indemniser les victimes d'un bien qui n'offrait pas la sécurité attendue, même s'il n'a commis aucune faute.
    Régime de réparation sans faute, où la victime prouve le défaut de sécurité, le dommage et leur lien causal. La directive (UE) 2024/2853 y inclut expressément les logiciels, donc l'IA.
    La directive tient compte de l'apprentissage après commercialisation et des mises à jour, permet d'ordonner la divulgation de preuves et institue des présomptions en cas de complexité excessive. Elle ne couvre ni les pertes purement économiques ni la discrimination, et maintient en principe l'exonération pour risque de développement.
  related: [vide de responsabilité, principe de responsabilité, personnalité électronique]
- headword: personnalité électronique
  english: electronic personhood
  domain: regulation
  aliases: [personnalité juridique des robots]
  minLevel: 5
  texts: |
    Idée de donner à un robot des droits et des devoirs bien à lui.
    Statut juridique imaginé pour les robots les plus autonomes, qui répondraient eux-mêmes de leurs dommages, à la manière d'une société.
    Qualité de sujet de droit qu'il a été proposé d'accorder à certains systèmes autonomes. Évoquée par une résolution du Parlement européen en 2017, elle n'a pas été retenue.
    Fiction fonctionnelle calquée sur la personne morale, elle ne supposerait aucune conscience, mais exigerait un patrimoine que des humains devraient alimenter. Ses critiques y voient un écran protégeant les fabricants et affaiblissant la prévention, là où assurance obligatoire et régime sans faute suffisent à indemniser.
  references: |
    Bryson et al. | Of, for, and by the People: The Legal Lacuna of Synthetic Persons | 2017
  related: [vide de responsabilité, affaire DABUS, responsabilité du fait des produits défectueux]
- headword: interface trompeuse
  english: dark pattern
  domain: regulation
  aliases: [interface truquée]
  minLevel: 4
  texts: |
    Écran piégé, avec un gros bouton « oui » et un « non » presque introuvable.
    Présentation d'un site conçue pour pousser l'utilisateur à un choix qu'il ne ferait pas autrement, comme s'abonner ou accepter d'être suivi.
    Agencement d'un service en ligne qui altère la capacité de décider librement, par dissimulation, fausse urgence, insistance ou obstruction. Il exploite des biais cognitifs au profit de l'opérateur.
    L'article 25 du règlement sur les services numériques l'interdit aux plateformes, hors pratiques déjà couvertes par le RGPD ou le droit des pratiques commerciales déloyales. Des tests A/B optimisant la conversion peuvent la produire sans dessein explicite, et la personnalisation la rend difficile à constater.
  references: |
    Mathur et al. | Dark Patterns at Scale: Findings from a Crawl of 11K Shopping Websites | 2019
  related: [technique subliminale, consentement, économie de l'attention, règlement sur les services numériques]
- headword: droit d'auteur
  english: copyright
  domain: regulation
  minLevel: 3
  texts: |
    Règle qui permet à celui qui a créé un livre ou une chanson de décider qui peut les copier.
    Protection qui donne au créateur d'une œuvre originale le pouvoir d'en autoriser ou d'en interdire la copie et la diffusion.
    Ensemble des prérogatives morales et patrimoniales qui naissent sans formalité sur une œuvre originale. Il protège la forme, non les idées ni le style ; le monopole s'éteint en principe soixante-dix ans après la mort du créateur.
    L'IA générative soulève trois questions distinctes : les copies faites pour l'entraînement, la reprise d'éléments protégés dans les poids ou les sorties, et la protection de ces sorties. En droit européen, l'originalité suppose des choix humains libres et créatifs, ce qui exclut une production purement automatique.
  related: [exception de fouille de textes et de données, fair use, droit des producteurs de bases de données, licence Creative Commons]
- headword: exception de fouille de textes et de données
  english: text and data mining exception
  domain: regulation
  aliases: [exception TDM]
  minLevel: 5
  texts: |
    Permission, donnée par la loi européenne, de copier des œuvres pour les faire analyser par un ordinateur.
    Règle européenne qui autorise, sous conditions, à copier des œuvres protégées pour les analyser automatiquement, sans demander l'accord des auteurs.
    Dérogation au droit de reproduction permettant l'analyse automatisée de contenus licitement accessibles. Les articles 3 et 4 de la directive (UE) 2019/790 l'ouvrent respectivement à la recherche et à tout utilisateur.
    Les titulaires ne peuvent écarter l'exception scientifique, réservée aux organismes de recherche et aux institutions du patrimoine, mais peuvent s'opposer à l'exception générale. Soumise au test en trois étapes, elle ne couvre pas la communication au public ; son étendue face à l'entraînement génératif et à la mémorisation fait l'objet de contentieux.
  related: [réserve de droits, fair use, droit d'auteur]
- headword: réserve de droits
  english: rights reservation
  domain: regulation
  aliases: [opt-out]
  minLevel: 6
  texts: |
    Message par lequel un artiste dit : « Je refuse que mes œuvres servent à instruire des machines. »
    Refus exprimé par un auteur ou un éditeur, qui oblige à lui demander une autorisation avant d'analyser ses œuvres pour entraîner une IA.
    Opposition expresse par laquelle un titulaire soustrait ses œuvres à l'exception générale de fouille de la directive (UE) 2019/790. Pour les contenus en ligne, elle passe notamment par des procédés lisibles par machine.
    L'article 53 du règlement (UE) 2024/1689 oblige les fournisseurs de modèles à usage général à se doter d'une politique pour la repérer et la respecter. Sans effet sur l'exception de recherche, elle suit mal les copies hébergées par des tiers et ne retire rien des modèles déjà entraînés.
  related: [exception de fouille de textes et de données, protocole d'exclusion des robots, droit d'auteur, droit d'opposition]
- headword: fair use
  english: fair use
  domain: regulation
  aliases: [usage loyal]
  minLevel: 5
  texts: |
    Règle américaine qui permet parfois d'utiliser une œuvre sans permission, par exemple pour s'en moquer ou l'étudier.
    Principe du droit des États-Unis qui autorise, au cas par cas, certains emplois d'une œuvre protégée sans l'accord de son auteur.
    Limitation ouverte du copyright américain, appréciée selon quatre facteurs : but de l'usage, nature de l'œuvre, part empruntée et effet sur le marché. Le droit européen procède au contraire par liste fermée d'exceptions.
    Le caractère transformateur a justifié l'indexation de livres dans l'affaire Authors Guild contre Google, en 2015, avant que l'arrêt Warhol de 2023 n'en resserre la portée. Pour l'entraînement de modèles, la discussion porte sur la provenance des copies, la substitution aux œuvres et le marché des licences.
  references: |
    Leval | Toward a Fair Use Standard | 1990
  related: [exception de fouille de textes et de données, droit d'auteur]
- headword: droit des producteurs de bases de données
  english: sui generis database right
  domain: regulation
  aliases: [droit sui generis]
  minLevel: 6
  texts: |
    Règle qui protège celui qui a beaucoup dépensé pour rassembler un grand catalogue contre ceux qui le recopient.
    Protection européenne qui permet à celui qui a investi dans un recueil d'informations d'interdire qu'on en prélève une part importante.
    Monopole issu de la directive 96/9/CE, qui récompense un investissement substantiel dans l'obtention, la vérification ou la présentation d'un contenu. Il permet pendant quinze ans d'en interdire l'extraction substantielle, sans condition d'originalité.
    La Cour de justice exclut les dépenses de création des données elles-mêmes et recherche une atteinte à l'amortissement de l'investissement. Des prélèvements minimes mais répétés et systématiques peuvent être interdits, ce qui concerne le moissonnage, sous réserve des exceptions de fouille.
  related: [droit d'auteur, exception de fouille de textes et de données, base de données]
- headword: droit à l'image
  english: image rights
  domain: regulation
  minLevel: 3
  texts: |
    Règle qui oblige à demander la permission de quelqu'un avant de publier sa photo.
    Pouvoir qu'a chacun d'accepter ou de refuser qu'une photo ou une vidéo où on le reconnaît soit diffusée.
    Attribut de la personnalité permettant de s'opposer à la captation et à la diffusion de son apparence. La jurisprudence française le déduit de l'article 9 du Code civil et le concilie avec la liberté d'informer.
    L'autorisation s'interprète strictement, et la licence accordée par le photographe ne vaut pas accord du sujet. Il se cumule avec le RGPD ; depuis 2024, l'article 226-8 du Code pénal vise la diffusion non consentie d'un contenu généré représentant une personne, si l'artifice n'est ni évident ni signalé.
  related: [vie privée, hypertrucage, consentement, droit d'auteur]
- headword: secret des affaires
  english: trade secret
  domain: regulation
  minLevel: 5
  texts: |
    Protection des recettes qu'une entreprise garde cachées pour que ses concurrents ne les copient pas.
    Protection juridique des informations confidentielles qui donnent un avantage à une entreprise, comme une méthode de fabrication ou les réglages d'un modèle.
    Régime protégeant une information non généralement connue, qui tire une valeur commerciale de sa confidentialité et fait l'objet de mesures de protection raisonnables. Il est harmonisé par la directive (UE) 2016/943.
    Sans dépôt ni limite de durée, il convient aux poids, aux corpus et aux procédés d'entraînement, mais ne confère pas d'exclusivité : découverte indépendante et ingénierie inverse licite restent permises. Il n'est opposable ni aux autorités dans leurs contrôles ni aux lanceurs d'alerte protégés.
  related: [droit d'auteur, transparence algorithmique, extraction de modèle, droit à l'explication]
- headword: affaire DABUS
  english: DABUS case
  domain: regulation
  minLevel: 6
  texts: |
    Série de procès où un homme voulait faire reconnaître sa machine comme inventrice.
    Bataille judiciaire menée dans plusieurs pays pour savoir si une IA peut être désignée comme l'inventeur dans un brevet.
    Contentieux né des demandes de brevet où Stephen Thaler désignait son système d'IA comme inventeur. L'Office européen des brevets et les juridictions américaines et britanniques ont exigé une personne physique.
    La Cour suprême du Royaume-Uni a aussi refusé, en 2023, de déduire le droit au brevet de la propriété de la machine. Ces décisions portent sur la désignation et n'excluent pas les inventions assistées par IA ; le brevet sud-africain de 2021 a été délivré sans examen de fond.
  related: [personnalité électronique, droit d'auteur]
- headword: données ouvertes
  english: open data
  domain: regulation
  minLevel: 4
  texts: |
    Informations offertes à tous, comme les horaires des bus, que chacun a le droit de réutiliser.
    Informations publiées, souvent par une administration, dans un format exploitable et avec la permission de les réutiliser librement.
    Informations accessibles dans un format lisible par machine, sous une licence autorisant chacun à les utiliser, les modifier et les redistribuer, même commercialement. Seuls l'attribution et le partage à l'identique peuvent être exigés.
    La directive (UE) 2019/1024 en régit la réutilisation pour le secteur public ; la France emploie la Licence ouverte et l'ODbL. Un contenu simplement accessible en ligne n'en relève pas, et l'ouverture ne dispense pas le réutilisateur de respecter le RGPD.
  related: [loi pour une République numérique, licence Creative Commons, logiciel libre]
- headword: logiciel libre
  english: free software
  domain: regulation
  minLevel: 3
  texts: |
    Programme dont la recette est offerte : chacun peut le lire, le changer et le partager.
    Programme que sa licence permet à tous d'utiliser, d'étudier, de modifier et de redistribuer, ce qui ne signifie pas forcément gratuit.
    Programme dont la licence garantit les quatre libertés formulées par Richard Stallman : exécuter, étudier et modifier, redistribuer, diffuser ses versions modifiées. Elles supposent l'accès au code source.
    Il repose sur le droit d'auteur : le copyleft, comme dans la GPL, étend les mêmes conditions aux dérivés distribués, alors que les licences MIT ou Apache permettent leur fermeture. Toute restriction d'usage, même éthique, est incompatible avec la définition, ce qui écarte bien des licences de modèles.
  references: |
    Stallman | The GNU Manifesto | 1985
  related: [IA à code source ouvert, modèle à poids ouverts, licence Creative Commons, logiciel]
- headword: IA à code source ouvert
  english: open-source AI
  domain: regulation
  aliases: [IA open source]
  minLevel: 4
  texts: |
    Machine intelligente partagée avec toute la méthode qui a servi à l'instruire, pour que chacun puisse la refaire.
    Système d'intelligence artificielle publié avec ses réglages, ses programmes d'entraînement et la description de ses données, réutilisable pour n'importe quel usage.
    Système d'apprentissage que chacun peut utiliser, étudier, modifier et partager à toute fin. La définition publiée en 2024 par l'Open Source Initiative exige paramètres, code complet et informations détaillées sur les données.
    Cette définition est critiquée parce qu'elle n'impose pas de livrer le corpus lui-même. Le règlement (UE) 2024/1689 suit ses propres critères : il allège la documentation des modèles sous licence libre sans risque systémique, mais maintient la politique de droit d'auteur et le résumé des contenus d'entraînement.
  related: [modèle à poids ouverts, logiciel libre, données ouvertes]
- headword: modèle à poids ouverts
  english: open-weight model
  domain: regulation
  minLevel: 4
  texts: |
    Intelligence artificielle qu'on peut télécharger toute faite, comme un gâteau offert sans forcément sa recette.
    IA dont les réglages appris sont téléchargeables, ce qui permet de l'exécuter chez soi, même si ses données d'entraînement restent secrètes.
    Réseau dont les paramètres entraînés sont publiés, sans que le corpus ni le code d'entraînement le soient nécessairement. Sa licence peut restreindre certains usages.
    La diffusion permet inspection, ajustement et hébergement local, mais elle est irréversible, et un faible réentraînement peut retirer les protections. Son bilan s'évalue par le risque marginal face aux moyens déjà disponibles ; sans le corpus, ni la contamination des tests ni la licéité des sources ne se vérifient directement.
  references: |
    Kapoor et al. | On the Societal Impact of Open Foundation Models | 2024
  related: [IA à code source ouvert, logiciel libre, poids, Hugging Face]
- headword: licence Creative Commons
  english: Creative Commons license
  domain: regulation
  aliases: [licence CC]
  minLevel: 3
  texts: |
    Étiquette par laquelle un créateur dit d'avance : « Vous pouvez partager mon œuvre, à ces conditions. »
    Autorisation toute prête qu'un auteur attache à son œuvre pour en permettre le partage, à condition notamment de citer son nom.
    Contrat type par lequel un titulaire autorise d'avance la réutilisation d'une œuvre. Ses six variantes exigent l'attribution, à laquelle peuvent s'ajouter le partage à l'identique, l'interdiction de l'usage commercial ou celle des modifications.
    Irrévocables, ces licences ne s'imposent que pour les actes soumis à autorisation : un entraînement couvert par une exception légale échappe à leurs conditions. Elles ne règlent ni l'image ni les données des tiers, et la qualification d'un modèle comme adaptation est incertaine ; CC0 est une renonciation distincte.
  related: [droit d'auteur, logiciel libre, données ouvertes]
- headword: protocole d'exclusion des robots
  english: robots exclusion protocol
  domain: regulation
  aliases: [robots.txt]
  minLevel: 5
  texts: |
    Petit panneau placé à l'entrée d'un site pour dire aux programmes visiteurs où ne pas aller.
    Convention par laquelle un site indique, dans un simple fichier, quelles pages les programmes d'exploration sont priés de ne pas visiter.
    Convention du Web selon laquelle un fichier placé à la racine d'un site énonce, par agent, les chemins permis ou interdits à l'exploration. Proposée en 1994, elle a été normalisée par la RFC 9309.
    Ce n'est pas un contrôle d'accès : il suppose des agents qui s'identifient et obéissent. Il régit des adresses plutôt que des œuvres et n'exprime pas de finalité, si bien que séparer indexation et entraînement oblige à nommer chaque agent ; il sert néanmoins de support aux réserves de droits.
  references: |
    Koster et al. | Robots Exclusion Protocol | 2022
  related: [réserve de droits, moissonnage de données, exception de fouille de textes et de données]
- headword: souveraineté numérique
  english: digital sovereignty
  domain: regulation
  minLevel: 4
  texts: |
    Capacité d'un pays à ne pas dépendre des autres pour ses ordinateurs, ses logiciels et ses informations.
    Capacité d'un État à garder la maîtrise de ses données et de ses technologies, sans être à la merci d'entreprises ou de puissances étrangères.
    Aptitude d'une collectivité à faire appliquer ses règles et à décider de façon autonome en matière de données, de logiciels et d'infrastructures. Pour l'IA, elle concerne puces, calcul, modèles et compétences.
    La localisation des serveurs ne garantit ni l'immunité aux lois extraterritoriales ni la continuité d'un service. Aucun pays ne maîtrisant toute la chaîne, elle consiste surtout à diversifier les dépendances et à assurer la réversibilité ; le terme sert aussi à justifier protectionnisme et contrôle de l'information.
  references: |
    Pohle et Thiel | Digital Sovereignty | 2020
  related: [CLOUD Act, contrôle des exportations, effet Bruxelles]
- headword: effet Bruxelles
  english: Brussels effect
  domain: regulation
  minLevel: 5
  texts: |
    Fait que des règles décidées en Europe finissent par être suivies dans le monde entier.
    Tendance des multinationales à appliquer partout les règles européennes, parce que fabriquer un seul produit coûte moins cher que plusieurs versions.
    Diffusion mondiale des normes de l'Union par le jeu du marché, décrite par Anu Bradford. Les entreprises s'y alignent de fait, puis des États tiers les reprennent dans leur droit.
    Il suppose un grand marché, une capacité réglementaire, des règles strictes, des cibles peu mobiles et une production indivisible. Cette dernière condition est incertaine pour l'IA : réentraîner un modèle par région coûte cher, mais filtrer ou retarder une fonction selon le pays est facile.
  references: |
    Bradford | The Brussels Effect: How the European Union Rules the World | 2020
  related: [règlement général sur la protection des données, règlement européen sur l'IA, souveraineté numérique]
- headword: contrôle des exportations
  english: export control
  domain: regulation
  minLevel: 5
  texts: |
    Règles par lesquelles un pays empêche de vendre certaines puces ou machines à d'autres pays.
    Obligation d'obtenir l'accord de l'État avant de vendre à l'étranger des technologies sensibles, comme les puces les plus puissantes.
    Régime soumettant à licence ou interdisant la sortie de biens, de logiciels et de savoir-faire stratégiques. En 2022, les États-Unis l'ont étendu aux accélérateurs avancés destinés à la Chine.
    Il exploite la concentration de la filière des semi-conducteurs, et les règles américaines atteignent des produits étrangers fabriqués avec leur technologie. Contrebande, location de calcul et puces conçues juste sous les seuils en limitent l'effet ; l'Union dispose du règlement (UE) 2021/821 sur les biens à double usage.
  related: [double usage, souveraineté numérique, course à l'IA, fonderie de semi-conducteurs]
- headword: CLOUD Act
  english: CLOUD Act
  domain: regulation
  minLevel: 5
  texts: |
    Loi permettant à la justice américaine de réclamer des fichiers à ses entreprises, même gardés à l'étranger.
    Loi américaine de 2018 qui permet aux enquêteurs d'exiger des données d'un hébergeur soumis au droit des États-Unis, où que soient ses serveurs.
    Loi fédérale américaine de 2018 obligeant les prestataires relevant de sa juridiction à produire, dans une procédure pénale, les données qu'ils contrôlent, quel que soit leur lieu de stockage.
    Il prévoit aussi des accords bilatéraux d'accès réciproque et se distingue de la section 702 du FISA, relative au renseignement. Il peut heurter l'article 48 du RGPD, qui ne reconnaît une injonction étrangère que fondée sur un accord international ; il n'impose pas de pouvoir déchiffrer les données.
  related: [transfert international de données, souveraineté numérique, informatique en nuage]
- headword: droit souple
  english: soft law
  domain: regulation
  minLevel: 5
  texts: |
    Nom de toutes les règles qu'on est invité à suivre, sans punition prévue si on ne le fait pas.
    Famille de textes, comme les chartes et les recommandations, qui orientent les comportements sans avoir la force obligatoire d'une loi.
    Catégorie d'instruments formalisés qui visent à guider les conduites par l'adhésion, sans créer par eux-mêmes d'obligations. Elle comprend lignes directrices, codes de conduite et normes techniques volontaires.
    Rapide à réviser, il prépare ou complète la loi et peut se durcir par renvoi contractuel ou en servant de mesure à la diligence attendue. Sa légitimité est discutée ; depuis 2016, le Conseil d'État admet un recours contre de tels actes des régulateurs lorsqu'ils produisent des effets notables.
  references: |
    Conseil d'État | Le droit souple | 2013
  related: [code de bonnes pratiques, norme harmonisée, principes de l'OCDE sur l'IA, gouvernance de l'IA]
- headword: principe de précaution
  english: precautionary principle
  domain: regulation
  minLevel: 4
  texts: |
    Idée qu'il faut se protéger d'un grand danger possible sans attendre d'en être sûr.
    Règle selon laquelle l'absence de certitude scientifique ne doit pas retarder les mesures contre un dommage grave et irréversible.
    Norme d'action justifiant des mesures provisoires et proportionnées face à un risque grave, plausible mais scientifiquement incertain. Elle se distingue de la prévention, qui vise les risques avérés.
    Inscrit à l'article 191 du TFUE et à l'article 5 de la Charte de l'environnement, il concerne d'abord l'environnement et la santé, et ne s'étend à l'IA que par analogie. Le juge européen exclut les risques purement hypothétiques ; ses versions fortes négligent les dangers de l'abstention elle-même.
  related: [approche fondée sur les risques, dilemme de Collingridge, risque existentiel]
- headword: convention-cadre du Conseil de l'Europe sur l'IA
  english: Council of Europe Framework Convention on AI
  domain: regulation
  minLevel: 5
  texts: |
    Traité par lequel des pays s'obligent à faire respecter les droits humains et la démocratie face aux machines intelligentes.
    Premier traité international sur l'intelligence artificielle, adopté en 2024 pour protéger les droits de l'homme, la démocratie et l'État de droit.
    Traité adopté à Strasbourg en 2024, qui engage ses parties à rendre le cycle de vie des systèmes intelligents compatible avec les droits de l'homme. Il est ouvert à des États non européens.
    Ouvert à la signature à Vilnius, le traité lie les parties qui le ratifient, non directement les entreprises, et leur laisse le choix des moyens à l'égard du secteur privé. La défense en est exclue et la sécurité nationale peut l'être ; le suivi revient à une conférence des parties, sans juridiction propre.
  related: [règlement européen sur l'IA, recommandation de l'UNESCO sur l'éthique de l'IA, gouvernance de l'IA]
- headword: principes de l'OCDE sur l'IA
  english: OECD AI Principles
  domain: regulation
  minLevel: 5
  texts: |
    Conseils adoptés en 2019 par un club économique de pays pour des machines intelligentes dignes de confiance.
    Premières orientations communes à des gouvernements sur l'intelligence artificielle, adoptées en 2019 par une organisation économique, puis reprises par le G20.
    Recommandation intergouvernementale de 2019, révisée en 2024, qui énonce cinq valeurs pour une IA digne de confiance et cinq orientations de politique publique. Elle n'est pas contraignante.
    Les valeurs couvrent croissance inclusive, droits humains, transparence, robustesse et responsabilité. Leur influence tient surtout au vocabulaire : la définition du système d'IA, actualisée en 2023, a inspiré celles du règlement européen et de la convention-cadre du Conseil de l'Europe.
  references: |
    OCDE | Recommendation of the Council on Artificial Intelligence | 2019
  related: [Partenariat mondial sur l'IA, recommandation de l'UNESCO sur l'éthique de l'IA, droit souple, IA de confiance]
- headword: recommandation de l'UNESCO sur l'éthique de l'IA
  english: UNESCO Recommendation on the Ethics of AI
  domain: regulation
  minLevel: 5
  texts: |
    Guide approuvé en 2021 par presque tous les pays pour que les machines respectent les personnes et la nature.
    Texte adopté en 2021 par 193 États, au sein de l'agence des Nations unies pour l'éducation et la culture, afin de guider l'usage de l'intelligence artificielle.
    Instrument mondial non contraignant, adopté en novembre 2021, qui articule valeurs, principes et domaines d'action publique autour de la dignité humaine. Il couvre notamment éducation, culture, égalité des genres et environnement.
    Elle demande de ne pas employer l'IA pour la notation sociale ou la surveillance de masse. Sa mise en œuvre repose sur des rapports périodiques, une méthode d'évaluation de l'état de préparation des pays et une étude d'impact éthique, sans mécanisme de sanction.
  references: |
    UNESCO | Recommendation on the Ethics of Artificial Intelligence | 2021
  related: [principes de l'OCDE sur l'IA, éthique de l'IA, droit souple, convention-cadre du Conseil de l'Europe sur l'IA]
- headword: déclaration de Montréal
  english: Montreal Declaration
  domain: regulation
  minLevel: 5
  texts: |
    Liste de dix grandes idées pour des machines utiles à tous, écrite au Québec avec des citoyens.
    Texte québécois de 2018, issu de discussions entre citoyens et chercheurs, qui propose dix principes pour un développement responsable de l'IA.
    Charte d'initiative universitaire, publiée au Québec en 2018 après une délibération citoyenne. Ses dix principes comprennent bien-être, autonomie, intimité, solidarité, participation démocratique et développement soutenable.
    Elle se distingue des chartes d'experts ou d'entreprises par sa méthode de coconstruction, fondée sur des ateliers et des scénarios prospectifs. Ses principes, non hiérarchisés et révisables, sont ouverts à la signature des personnes et des organisations, sans contrôle de leur respect.
  related: [principes d'Asilomar, éthique de l'IA, droit souple]
- headword: principes d'Asilomar
  english: Asilomar AI Principles
  domain: regulation
  minLevel: 5
  texts: |
    Vingt-trois conseils écrits par des chercheurs réunis en Californie pour que les machines restent bénéfiques.
    Liste de vingt-trois règles proposées en 2017, lors d'une conférence en Californie, pour orienter la recherche vers une IA bénéfique.
    Ensemble de vingt-trois orientations issues d'une conférence du Future of Life Institute en 2017. Elles se répartissent entre recherche, éthique et valeurs, et enjeux de long terme.
    Le lieu fait écho à la conférence de 1975 sur l'ADN recombinant, et seuls furent retenus les énoncés approuvés par au moins 90 % des participants. Le texte mentionne alignement des valeurs, auto-amélioration récursive et course aux armes autonomes, sans prévoir de mise en œuvre.
  related: [déclaration de Montréal, sûreté de l'IA, droit souple]
- headword: déclaration de Bletchley
  english: Bletchley Declaration
  domain: regulation
  minLevel: 5
  texts: |
    Texte de 2023 où des pays réunis en Angleterre reconnaissent les dangers des machines les plus puissantes.
    Texte commun adopté en 2023 au Royaume-Uni, notamment par les États-Unis et la Chine, qui appelle à coopérer sur les dangers des IA avancées.
    Engagement politique pris en novembre 2023 par vingt-huit pays et l'Union européenne, lors du premier sommet sur la sûreté de l'IA. Il reconnaît le potentiel de dommages catastrophiques des modèles de pointe.
    Sans obligation ni seuil, elle appelle à une compréhension scientifique partagée et souligne la responsabilité particulière des développeurs. Le sommet a lancé un rapport international dirigé par Yoshua Bengio et une série de rencontres, poursuivie à Séoul en 2024 puis à Paris en 2025.
  related: [institut de sûreté de l'IA, processus d'Hiroshima, modèle de pointe, droit souple]
- headword: processus d'Hiroshima
  english: Hiroshima AI Process
  domain: regulation
  minLevel: 6
  texts: |
    Discussions lancées au Japon par sept grands pays pour guider les créateurs de machines qui écrivent et dessinent.
    Initiative du G7, lancée en 2023 sous présidence japonaise, qui propose des règles de conduite volontaires aux créateurs d'IA avancées.
    Concertation du G7 sur l'IA générative, qui a produit en 2023 des principes directeurs et un code de conduite international pour les développeurs de systèmes avancés.
    Les onze actions du code couvrent notamment essais contradictoires, partage d'informations sur les incidents, sécurité des poids et authentification des contenus. Un cadre de déclaration hébergé par l'OCDE en assure le suivi depuis 2025, sur une base volontaire et sans certification des réponses.
  related: [principes de l'OCDE sur l'IA, déclaration de Bletchley, code de bonnes pratiques, droit souple]
- headword: Partenariat mondial sur l'IA
  english: Global Partnership on AI
  domain: regulation
  acronym: PMIA
  minLevel: 6
  texts: |
    Groupe de pays et de savants, imaginé par la France et le Canada, pour étudier ensemble les machines intelligentes.
    Initiative internationale lancée en 2020 sur une idée franco-canadienne, qui fait travailler ensemble gouvernements et experts pour une intelligence artificielle responsable.
    Enceinte multipartite créée en 2020 à l'initiative de la France et du Canada, pour rapprocher recherche et politiques publiques. Elle a été intégrée aux travaux de l'OCDE en 2024.
    Conçu d'abord sur le modèle du GIEC, il produit des études et des projets appliqués sans pouvoir normatif, avec l'appui de centres d'expertise à Montréal, Paris et Tokyo. Son sigle anglais, GPAI, désigne aussi l'IA à usage général dans le vocabulaire européen.
  related: [principes de l'OCDE sur l'IA, gouvernance de l'IA, processus d'Hiroshima]
- headword: institut de sûreté de l'IA
  english: AI safety institute
  domain: regulation
  acronym: AISI
  minLevel: 5
  texts: |
    Laboratoire d'un État où des chercheurs testent les programmes les plus puissants pour en découvrir les dangers.
    Organisme public de recherche qui teste les modèles les plus avancés et renseigne son gouvernement sur leurs dangers.
    Structure publique d'expertise technique qui évalue les modèles de pointe et développe des méthodes de mesure de leurs risques. Les premières ont été créées en 2023 au Royaume-Uni et aux États-Unis.
    Généralement dépourvus de pouvoir de sanction, ces organismes dépendent d'accords volontaires pour accéder aux modèles avant leur diffusion. Ceux du Royaume-Uni et des États-Unis ont été renommés et réorientés en 2025, année où la France a créé l'INESIA, qui fédère des établissements existants.
  related: [déclaration de Bletchley, Bureau de l'IA, évaluation des capacités dangereuses, sûreté de l'IA]
- headword: rapport Villani
  english: Villani report
  domain: regulation
  minLevel: 5
  texts: |
    Étude dirigée en 2018 par un mathématicien célèbre pour préparer la France aux machines intelligentes.
    Étude remise au gouvernement en 2018 par un député mathématicien, qui a inspiré la stratégie française en intelligence artificielle.
    Conclusions d'une mission parlementaire de 2018, intitulées « Donner un sens à l'intelligence artificielle », qui ont fondé la stratégie nationale française. Elles privilégient santé, transports, environnement et défense.
    Il préconise une politique de partage des données, un réseau d'instituts interdisciplinaires, des moyens de calcul dédiés et l'audit des algorithmes. Les instituts 3IA, le supercalculateur Jean Zay et la plateforme des données de santé s'inscrivent dans ses suites ; il précède l'essor des modèles de fondation.
  references: |
    Villani et al. | Donner un sens à l'intelligence artificielle : pour une stratégie nationale et européenne | 2018
  related: [supercalculateur Jean Zay, souveraineté numérique, gouvernance de l'IA]
- headword: cadre de gestion des risques du NIST
  english: NIST AI Risk Management Framework
  domain: regulation
  acronym: AI RMF
  minLevel: 6
  texts: |
    Guide américain, que chacun est libre de suivre, pour repérer et réduire les dangers d'un programme intelligent.
    Méthode facultative, publiée en 2023 par l'institut américain des normes, qui aide les organisations à maîtriser les dangers de leurs IA.
    Référentiel volontaire américain de 2023, structuré en quatre fonctions : gouverner, cartographier, mesurer et gérer. Il s'applique à tous les secteurs et à tout le cycle de vie d'un système.
    Il décrit des résultats à atteindre sans fixer de tolérance au risque ni donner lieu à une certification. Des profils l'adaptent à un contexte, comme celui de 2024 sur l'IA générative ; le suivre ne procure aucune présomption de conformité au droit européen.
  references: |
    NIST | Artificial Intelligence Risk Management Framework (AI RMF 1.0) | 2023
  related: [ISO/IEC 42001, système de gestion des risques, droit souple, IA de confiance]
- headword: ISO/IEC 42001
  english: ISO/IEC 42001
  domain: regulation
  minLevel: 6
  texts: |
    Liste mondiale de consignes qui permet à une entreprise d'obtenir un certificat de bonne organisation pour ses programmes intelligents.
    Norme internationale de 2023 qui décrit comment une organisation doit piloter ses activités d'IA, et qui peut donner lieu à un certificat.
    Norme internationale certifiable, publiée en 2023, qui spécifie les exigences d'un système de management de l'IA. Elle couvre politique, appréciation des risques, analyse d'impact et amélioration continue.
    Elle partage la structure d'ISO 9001 et d'ISO/IEC 27001, et les mesures de son annexe A sont retenues ou écartées dans une déclaration d'applicabilité. Le certificat porte sur les processus d'un périmètre donné : il n'atteste ni la sûreté d'un modèle ni le respect du règlement européen.
  related: [système de gestion de la qualité, cadre de gestion des risques du NIST, norme harmonisée]
