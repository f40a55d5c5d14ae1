- headword: comité d'entreprise européen
  domain: labour
  minLevel: 6
  plain: Assemblée représentant les salariés d'un grand groupe implanté dans plusieurs pays de l'Union.
  licence: Instance d'information et de consultation sur les questions transnationales, propre aux entreprises et groupes d'au moins mille salariés implantés dans plusieurs États membres. Elle est issue d'une directive de 1994.
  related: [comité de groupe]
- headword: compte professionnel de prévention
  domain: labour
  minLevel: 6
  acronym: C2P
  plain: Réserve de points gagnés dans un métier pénible, utilisables pour se former ou partir plus tôt à la retraite.
  licence: Dispositif attribuant des points aux salariés exposés à certains facteurs de risques, comme le bruit ou le travail de nuit. Ils financent formation, reconversion, temps partiel ou départ anticipé.
  related: [travail de nuit, retraite]
- headword: accord de performance collective
  domain: labour
  minLevel: 6
  acronym: APC
  plain: Texte négocié dans l'entreprise qui peut changer horaires, paie ou lieu de travail, sous peine de renvoi pour qui refuse.
  licence: Convention d'entreprise aménageant durée du travail, rémunération ou mobilité, dont les stipulations remplacent les clauses contraires des contrats. Le refus du salarié constitue un motif spécifique de licenciement.
  articles: [trav L2254-2]
  related: [accord collectif d'entreprise]
- headword: accord national interprofessionnel
  domain: labour
  minLevel: 5
  acronym: ANI
  plain: Texte négocié par les syndicats et le patronat pour tout le pays et de nombreux secteurs à la fois.
  licence: Convention conclue par les confédérations syndicales et patronales pour l'ensemble des secteurs qu'elles représentent sur tout le territoire. Son contenu inspire souvent une loi.
  contrasts: [accord de branche]
  related: [partenaires sociaux, négociation collective]
- headword: accord majoritaire
  domain: labour
  minLevel: 5
  plain: Texte signé par des syndicats qui ont réuni plus de la moitié des voix dans l'entreprise.
  licence: Convention d'entreprise signée par des syndicats totalisant plus de la moitié des suffrages exprimés en faveur des organisations représentatives. Au-delà de 30 % seulement, un référendum peut valider le texte.
  articles: [trav L2232-12]
  related: [accord collectif d'entreprise]
- headword: ordre public social
  domain: labour
  minLevel: 5
  plain: Socle de protections des salariés qu'un accord peut améliorer mais pas réduire.
  licence: Caractère des règles du travail qui fixent un minimum, auquel contrats et conventions ne peuvent déroger qu'à l'avantage des salariés. Il se distingue des règles absolument intangibles.
  articles: [trav L2251-1]
  related: [principe de faveur, ordre public, ordre public de protection]
- headword: représentativité syndicale
  domain: labour
  minLevel: 5
  plain: Reconnaissance, fondée surtout sur les élections, qui permet à une organisation de négocier au nom de tous les salariés.
  licence: Aptitude d'une organisation à engager la collectivité des salariés, établie depuis 2008 par sept critères cumulatifs. L'audience requise est de 10 % dans l'entreprise et de 8 % aux niveaux supérieurs.
  articles: [trav L2121-1]
  related: [syndicat, élections professionnelles]
- headword: droit de retrait
  domain: labour
  minLevel: 4
  plain: Possibilité de quitter son poste, sans perdre sa paie, face à un danger grave et immédiat.
  licence: Faculté du salarié de cesser le travail s'il a un motif raisonnable de craindre un danger grave et imminent pour sa vie ou sa santé. Ni sanction ni retenue ne sont alors permises.
  articles: [trav L4131-1]
  contrasts: [grève]
  related: [droit d'alerte]
- headword: délégué syndical
  domain: labour
  minLevel: 4
  plain: Salarié choisi par son organisation pour porter ses revendications et négocier avec l'employeur.
  licence: Salarié désigné par une organisation représentative pour la représenter auprès de l'employeur et conclure les accords collectifs. Il doit en principe avoir obtenu 10 % des suffrages aux élections professionnelles.
  articles: [trav L2143-3]
  contrasts: [représentant de la section syndicale]
  related: [salarié protégé]
- headword: incapacité permanente
  domain: labour
  minLevel: 5
  plain: Séquelles définitives laissées par un accident du travail ou une maladie due au métier, mesurées par un pourcentage.
  licence: Réduction définitive des aptitudes de la victime d'un risque professionnel, évaluée après consolidation. Selon son taux, elle ouvre droit à un capital ou à une rente.
  contrasts: [invalidité]
  related: [accident du travail, déficit fonctionnel permanent]
- headword: représentant de la section syndicale
  domain: labour
  minLevel: 6
  acronym: RSS
  plain: Porte-parole, dans l'entreprise, d'une organisation qui n'a pas encore assez de voix pour négocier.
  licence: Salarié désigné par une organisation dépourvue de représentativité pour l'implanter dans l'entreprise jusqu'aux élections suivantes. Il n'a en principe pas le pouvoir de conclure des accords.
  contrasts: [délégué syndical]
  related: [section syndicale]
- headword: heures de délégation
  domain: labour
  minLevel: 5
  plain: Temps payé dont dispose un représentant du personnel pour remplir sa mission.
  licence: Crédit de temps accordé pour l'exercice d'un mandat représentatif et rémunéré comme du travail. L'employeur doit le payer avant d'en contester l'usage.
  synonyms: [crédit d'heures]
  related: [délégué syndical, comité social et économique]
- headword: inspecteur du travail
  domain: labour
  minLevel: 3
  plain: Agent de l'État qui visite les entreprises pour vérifier que les droits des salariés sont respectés.
  licence: Fonctionnaire indépendant chargé de contrôler l'application de la législation sociale dans les entreprises. Il dispose d'un droit d'entrée, dresse des procès-verbaux et autorise le licenciement des salariés protégés.
  related: [salarié protégé, inspection du travail]
- headword: élections professionnelles
  domain: labour
  minLevel: 4
  plain: Vote par lequel les salariés choisissent leurs représentants dans l'entreprise.
  licence: Scrutin désignant, en principe tous les quatre ans, les membres du CSE. Le premier tour, réservé aux listes syndicales, mesure l'audience de chaque organisation.
  related: [comité social et économique, représentativité syndicale]
- headword: protocole d'accord préélectoral
  domain: labour
  minLevel: 6
  plain: Texte négocié entre l'employeur et les syndicats pour organiser le vote des salariés.
  licence: Convention fixant les modalités du scrutin du CSE et la répartition du personnel et des sièges entre les collèges. Sa validité obéit en principe à une double majorité.
  related: [élections professionnelles]
- headword: accord de branche
  domain: labour
  minLevel: 5
  plain: Texte négocié pour les entreprises d'un même secteur, comme le bâtiment ou la coiffure.
  licence: Acte négocié entre syndicats et organisations patronales à l'échelle d'un secteur d'activité. Il prime dans certaines matières, tels les minima hiérarchiques, sauf garanties au moins équivalentes dans l'entreprise.
  articles: [trav L2253-1]
  contrasts: [accord collectif d'entreprise]
  related: [convention collective, branche professionnelle]
- headword: unité économique et sociale
  domain: labour
  minLevel: 6
  acronym: UES
  plain: Ensemble de sociétés si liées qu'on les traite comme une seule pour élire les représentants du personnel.
  licence: Regroupement d'entités juridiquement distinctes présentant une direction commune, des activités similaires ou complémentaires et une communauté de travailleurs. Reconnu par accord ou jugement, il impose un CSE commun.
  contrasts: [établissement distinct]
  related: [comité social et économique]
- headword: médecin-conseil
  domain: labour
  minLevel: 5
  plain: Docteur de l'assurance maladie qui vérifie que les arrêts et les soins remboursés sont justifiés.
  licence: Praticien chargé du contrôle médical pour un organisme de sécurité sociale. Il apprécie notamment la justification des arrêts, la consolidation et l'état d'invalidité.
  contrasts: [médecin du travail]
  related: [assurance maladie]
- headword: établissement distinct
  domain: labour
  minLevel: 6
  plain: Partie d'une entreprise assez autonome pour avoir ses propres représentants du personnel.
  licence: Subdivision de l'entreprise servant de cadre à la représentation du personnel. Pour le CSE, à défaut d'accord, elle se reconnaît à l'autonomie de gestion de son responsable.
  contrasts: [unité économique et sociale]
  related: [comité social et économique]
- headword: accord collectif d'entreprise
  domain: labour
  minLevel: 5
  plain: Texte négocié entre un seul employeur et les représentants de ses salariés, sur les horaires ou la paie par exemple.
  licence: Acte négocié entre un employeur et, en principe, les syndicats représentatifs chez lui, pour régir son personnel. Depuis 2017, il prime sur la branche hors des matières réservées à celle-ci.
  variants: [accord d'entreprise]
  contrasts: [accord de branche]
  related: [accord majoritaire, convention collective, accord de performance collective]
- headword: comité de groupe
  domain: labour
  minLevel: 6
  plain: Assemblée où des élus du personnel d'une maison mère et de ses filiales sont informés de la situation d'ensemble.
  licence: Instance d'information réunissant des représentants du personnel d'une entreprise dominante, dont le siège est en France, et des sociétés qu'elle contrôle. Elle ne remplace pas leurs CSE.
  related: [comité d'entreprise européen, comité social et économique]
- headword: activités sociales et culturelles
  domain: labour
  minLevel: 5
  acronym: ASC
  plain: Avantages gérés par les élus du personnel, comme des places de spectacle ou des aides aux vacances.
  licence: Prestations facultatives destinées au bien-être des salariés et de leur famille, sans rémunérer le travail. Le CSE en a le monopole de gestion à partir de cinquante salariés.
  related: [comité social et économique]
- headword: cumul emploi-retraite
  domain: labour
  minLevel: 5
  plain: Possibilité de retravailler tout en continuant à toucher sa pension de vieillesse.
  licence: Dispositif permettant de percevoir à la fois une pension liquidée et des revenus d'activité. Il est intégral ou plafonné selon l'âge et la situation de l'assuré.
  related: [retraite]
- headword: partenaires sociaux
  domain: labour
  minLevel: 4
  plain: Syndicats de salariés et organisations de patrons, vus ensemble comme ceux qui négocient.
  licence: Ensemble formé par les organisations représentatives de salariés et d'employeurs. Elles négocient les accords collectifs, gèrent certains organismes et sont consultées avant les réformes du travail.
  related: [syndicat, organisation patronale, dialogue social]
- headword: arrêté d'extension
  domain: labour
  minLevel: 5
  plain: Décision du ministre qui impose une convention collective à toutes les entreprises d'un secteur.
  licence: Acte ministériel rendant une convention collective obligatoire pour tous les employeurs de son champ d'application, même ceux qui n'adhèrent à aucune organisation signataire.
  articles: [trav L2261-15]
  related: [accord de branche]
- headword: paritarisme
  domain: labour
  minLevel: 5
  plain: Gestion d'un organisme par autant de représentants des salariés que des employeurs.
  licence: Mode d'organisation confiant une institution, à égalité, aux représentants des salariés et des employeurs. Il caractérise les prud'hommes, l'assurance chômage et les retraites complémentaires.
  related: [partenaires sociaux]
- headword: organisation patronale
  domain: labour
  minLevel: 4
  plain: Groupement qui défend les intérêts des chefs d'entreprise, comme le Medef.
  licence: Syndicat ou association d'employeurs défendant leurs intérêts et négociant en leur nom. Sa représentativité se mesure d'après les entreprises adhérentes et leurs effectifs, non par une élection.
  related: [partenaires sociaux, syndicat]
- headword: branche professionnelle
  domain: labour
  minLevel: 4
  plain: Ensemble des entreprises d'un même secteur, soumises aux mêmes règles négociées.
  licence: Niveau de négociation regroupant les entreprises d'un secteur d'activité couvert par une même convention collective. Il définit des garanties communes et régule la concurrence entre elles.
  related: [accord de branche, convention collective]
- headword: lock-out
  domain: labour
  minLevel: 5
  plain: Fermeture de l'entreprise décidée par le patron pour répondre à un conflit avec son personnel.
  licence: Fermeture temporaire de l'entreprise par l'employeur à l'occasion d'un conflit collectif. Illicite sauf situation contraignante, elle l'oblige à indemniser les non-grévistes.
  contrasts: [grève]
  related: [employeur]
- headword: piquet de grève
  domain: labour
  minLevel: 4
  plain: Groupe de salariés en lutte postés à l'entrée de l'entreprise pour convaincre les autres de les rejoindre.
  licence: Rassemblement de salariés ayant cessé le travail aux accès de l'entreprise. Licite en lui-même, il devient fautif s'il entrave la liberté du travail.
  related: [grève]
- headword: grève perlée
  domain: labour
  minLevel: 5
  plain: Protestation qui consiste à travailler exprès au ralenti, sans s'arrêter vraiment.
  licence: Ralentissement concerté ou exécution volontairement défectueuse du travail, sans arrêt complet. Ce mouvement n'est pas protégé et expose ses participants à des sanctions.
  related: [grève]
- headword: section syndicale
  domain: labour
  minLevel: 5
  plain: Groupe formé dans une entreprise par les adhérents d'une même organisation de salariés.
  licence: Antenne d'une organisation de salariés dans l'entreprise, sans personnalité morale, supposant au moins deux adhérents. Elle peut afficher, distribuer des tracts et tenir des réunions.
  articles: [trav L2142-1]
  related: [syndicat, représentant de la section syndicale]
- headword: grève de solidarité
  domain: labour
  minLevel: 5
  plain: Arrêt du travail décidé pour soutenir d'autres salariés, et non pour soi-même.
  licence: Cessation collective du travail en soutien à d'autres travailleurs, de l'entreprise ou de l'extérieur. Elle n'est licite que si elle se rattache à des revendications professionnelles collectives.
  related: [grève]
- headword: prime d'activité
  domain: labour
  minLevel: 4
  plain: Aide publique mensuelle qui complète les revenus des personnes qui travaillent mais gagnent peu.
  licence: Prestation sous condition de ressources destinée aux travailleurs modestes majeurs, salariés ou non. Créée en 2016, elle est financée par l'État et versée par la CAF ou la MSA.
  related: [revenu de solidarité active, prestation sociale]
- headword: service minimum
  domain: labour
  minLevel: 4
  plain: Activité réduite qui doit continuer pendant une grève dans certains secteurs essentiels, comme l'hôpital.
  licence: Niveau d'activité dont le maintien est imposé pendant une grève pour satisfaire des besoins essentiels. Il concilie ce droit avec le principe de continuité, notamment dans la navigation aérienne.
  related: [grève, continuité du service public]
- headword: délit d'entrave
  domain: labour
  minLevel: 5
  plain: Infraction de celui qui empêche les représentants du personnel d'être élus ou de jouer leur rôle.
  licence: Infraction consistant à faire obstacle à la mise en place ou au fonctionnement des institutions représentatives du personnel, ou à l'exercice du droit syndical.
  articles: [trav L2317-1]
  related: [comité social et économique]
- headword: lanceur d'alerte
  domain: labour
  minLevel: 4
  plain: Personne qui révèle de bonne foi des faits graves pour la société, et que la loi protège des représailles.
  licence: Personne physique qui signale ou divulgue, de bonne foi et sans contrepartie financière directe, une illégalité ou une menace pour l'intérêt général. Son statut résulte de la loi Sapin 2, renforcée en 2022.
  related: [droit d'alerte]
- headword: droit d'alerte
  domain: labour
  minLevel: 5
  plain: Pouvoir des élus du personnel de signaler officiellement un problème grave à l'employeur, qui doit y répondre.
  licence: Prérogative permettant aux élus du CSE d'exiger une enquête ou des explications en cas de danger, d'atteinte aux personnes ou de situation économique préoccupante.
  related: [droit de retrait, lanceur d'alerte, procédure d'alerte]
- headword: médecin du travail
  domain: labour
  minLevel: 3
  plain: Docteur qui veille à ce que leur métier n'abîme pas la santé des salariés.
  licence: Praticien au rôle préventif, qui suit la santé des salariés, conseille l'employeur et propose des aménagements de poste. Il constate l'inaptitude et bénéficie d'un statut protecteur.
  contrasts: [médecin-conseil]
  related: [inaptitude]
- headword: dialogue social
  domain: labour
  minLevel: 4
  plain: Ensemble des échanges entre représentants des salariés, employeurs et parfois gouvernement.
  licence: Ensemble des formes d'information, de consultation, de concertation et de négociation entre employeurs, représentants des travailleurs et pouvoirs publics sur les questions d'intérêt commun.
  related: [négociation collective, partenaires sociaux]
- headword: risques psychosociaux
  domain: labour
  minLevel: 5
  acronym: RPS
  plain: Dangers pour la santé mentale liés au travail, comme le stress ou l'épuisement.
  licence: Menaces pour la santé nées de l'organisation et des relations de travail, telles que stress, harcèlement ou violences. L'employeur doit les évaluer et les prévenir.
  related: [obligation de sécurité, harcèlement moral]
- headword: égalité professionnelle
  domain: labour
  minLevel: 3
  plain: Principe qui donne aux femmes et aux hommes les mêmes droits et les mêmes chances au travail.
  licence: Exigence d'un traitement identique des femmes et des hommes dans l'embauche, la rémunération et la carrière. Elle fait l'objet d'une négociation obligatoire et admet des mesures temporaires de rattrapage.
  related: [égalité de traitement, discrimination]
- headword: égalité de traitement
  domain: labour
  minLevel: 5
  plain: Obligation d'accorder les mêmes avantages de toute sorte aux salariés placés dans la même situation.
  licence: Principe interdisant à l'employeur de différencier, pour un avantage quelconque, des salariés en situation comparable sans raison objective et pertinente. Certaines différences issues d'accords collectifs sont présumées justifiées.
  related: ["à travail égal, salaire égal", égalité professionnelle, principe d'égalité]
- headword: discrimination indirecte
  domain: labour
  minLevel: 5
  plain: Règle qui paraît la même pour tous mais désavantage en fait un groupe, par exemple les femmes.
  licence: Désavantage particulier qu'une mesure apparemment neutre cause à des personnes en raison d'un critère prohibé. Aucune intention n'est requise, mais un but légitime poursuivi par des moyens proportionnés justifie la mesure.
  related: [discrimination]
- headword: à travail égal, salaire égal
  kind: maxim
  domain: labour
  minLevel: 4
  plain: Deux personnes qui font la même chose pour le même employeur doivent être payées pareil.
  licence: L'employeur doit rémunérer de la même façon ceux qui sont placés dans une situation identique. Consacrée par l'arrêt Ponsolle de 1996, la règle admet les écarts objectivement justifiés.
  related: [égalité de traitement, égalité professionnelle]
- headword: document unique
  domain: labour
  minLevel: 5
  acronym: DUERP
  plain: Dossier où l'employeur recense tous les dangers auxquels son personnel est exposé.
  licence: Support obligatoire, dès le premier salarié, dans lequel l'employeur transcrit l'évaluation des risques pour la santé et la sécurité. Il fonde les actions de prévention.
  variants: [document unique d'évaluation des risques professionnels]
  related: [obligation de sécurité]
- headword: participation aux résultats
  domain: labour
  minLevel: 5
  plain: Part des bénéfices qu'une entreprise d'une certaine taille doit reverser à son personnel.
  licence: Redistribution aux salariés d'une fraction du bénéfice, calculée selon une formule légale et obligatoire à partir de cinquante salariés. Les sommes sont perçues aussitôt ou bloquées cinq ans.
  related: [intéressement, plan d'épargne d'entreprise]
- headword: protection universelle maladie
  domain: labour
  minLevel: 5
  acronym: PUMa
  plain: Droit au remboursement des soins pour toute personne qui travaille ou vit régulièrement en France.
  licence: Garantie de prise en charge des frais de santé fondée sur l'activité ou sur une résidence stable et régulière. Elle a remplacé la CMU de base en 2016.
  articles: [css L160-1]
  related: [assurance maladie]
- headword: plan d'épargne d'entreprise
  domain: labour
  minLevel: 5
  acronym: PEE
  plain: Placement proposé par l'employeur, où les salariés mettent de l'argent de côté pendant au moins cinq ans.
  licence: Dispositif collectif permettant aux salariés de se constituer un portefeuille de valeurs mobilières avec l'aide de l'employeur. Les sommes sont indisponibles cinq ans, sauf déblocage anticipé.
  related: [abondement, intéressement]
- headword: garantie des salaires
  domain: labour
  minLevel: 5
  acronym: AGS
  plain: Assurance qui paie le personnel quand l'entreprise en faillite ne le peut plus.
  licence: Assurance obligatoire, financée par les employeurs, qui avance dans la limite d'un plafond les sommes dues aux travailleurs en cas de procédure collective.
  articles: [trav L3253-6]
  related: [liquidation judiciaire, superprivilège des salaires]
- headword: compte personnel de formation
  domain: labour
  minLevel: 4
  acronym: CPF
  plain: Cagnotte que chaque actif accumule en travaillant pour payer des cours ou préparer un diplôme.
  licence: Dispositif créditant chaque actif de droits destinés à financer des actions qualifiantes de son choix. Attachés à l'individu, ces droits survivent au changement d'emploi et au chômage.
  related: [validation des acquis de l'expérience]
- headword: indemnités journalières
  domain: labour
  minLevel: 4
  plain: Argent versé par la Sécurité sociale pour remplacer la paie pendant un arrêt de travail.
  licence: Prestations en espèces compensant la perte de revenu pendant une interruption temporaire d'activité due à la maladie, à la maternité ou à un risque professionnel.
  related: [arrêt de travail, délai de carence]
- headword: validation des acquis de l'expérience
  domain: labour
  minLevel: 4
  acronym: VAE
  plain: Moyen d'obtenir un diplôme grâce à ce qu'on a appris en travaillant, sans retourner à l'école.
  licence: Procédure permettant d'obtenir d'un jury tout ou partie d'une certification professionnelle en justifiant de compétences tirées d'une activité, salariée ou non.
  related: [compte personnel de formation]
- headword: bureau de conciliation et d'orientation
  domain: labour
  minLevel: 5
  acronym: BCO
  plain: Première étape aux prud'hommes, où deux conseillers cherchent un accord entre le salarié et l'employeur.
  licence: Formation prud'homale de deux conseillers, l'un salarié et l'autre employeur, qui tente de rapprocher les parties. En cas d'échec, elle dirige l'affaire vers une formation de jugement et la met en état.
  related: [conseil de prud'hommes]
- headword: juge départiteur
  domain: labour
  minLevel: 5
  plain: Magistrat professionnel appelé aux prud'hommes quand les conseillers sont à égalité de voix.
  licence: Magistrat du tribunal judiciaire qui préside la formation prud'homale lorsque les conseillers n'ont pu dégager de majorité. Son intervention corrige le risque de blocage lié à la parité.
  related: [conseil de prud'hommes]
- headword: délai de carence
  domain: labour
  minLevel: 5
  plain: Premiers jours d'un arrêt maladie pendant lesquels aucune indemnité n'est versée.
  licence: Période d'attente entre la réalisation d'un risque et le début de son indemnisation. L'expression désigne aussi l'intervalle imposé entre deux contrats précaires sur un même poste.
  related: [indemnités journalières]
- headword: complémentaire santé
  domain: labour
  minLevel: 4
  plain: Assurance, souvent appelée mutuelle, qui paie des soins que la Sécurité sociale ne rembourse pas entièrement.
  licence: Couverture des frais médicaux s'ajoutant à celle du régime obligatoire de base. Depuis 2016, l'employeur privé doit en procurer une à ses salariés et en financer au moins la moitié.
  related: [ticket modérateur, assurance maladie]
- headword: défenseur syndical
  domain: labour
  minLevel: 6
  plain: Militant qui peut plaider gratuitement aux prud'hommes à la place d'un avocat.
  licence: Personne inscrite sur une liste administrative, sur proposition d'une organisation de salariés ou d'employeurs, pour assister ou représenter une partie en matière prud'homale, y compris en appel.
  articles: [trav L1453-4]
  contrasts: [conseiller du salarié]
  related: [conseil de prud'hommes]
- headword: maladie professionnelle
  domain: labour
  minLevel: 4
  plain: Problème de santé causé peu à peu par son métier, par exemple à force de respirer de l'amiante.
  licence: Affection résultant de l'exposition habituelle à un risque lié au travail. Son origine est présumée si les conditions d'un tableau sont remplies ; sinon, un comité régional se prononce.
  articles: [css L461-1]
  contrasts: [accident du travail]
  related: [faute inexcusable]
- headword: invalidité
  domain: labour
  minLevel: 4
  plain: État d'une personne qui ne peut presque plus travailler après un problème de santé sans lien avec son métier.
  licence: Réduction d'au moins deux tiers de la capacité de travail ou de gain, d'origine non professionnelle. Reconnue par la caisse, elle ouvre droit à pension sans rompre le contrat.
  contrasts: [inaptitude, incapacité permanente]
  related: [médecin-conseil]
- headword: accident de trajet
  domain: labour
  minLevel: 4
  plain: Événement qui blesse un salarié sur le chemin entre chez lui et son travail.
  licence: Fait dommageable survenu sur le parcours normal entre le lieu de travail et la résidence ou le lieu habituel des repas. Indemnisé comme un risque professionnel, il n'ouvre pas la protection spéciale contre le licenciement.
  articles: [css L411-2]
  related: [accident du travail]
- headword: faute inexcusable
  domain: labour
  minLevel: 5
  plain: Manquement d'un employeur qui connaissait ou devait connaître un danger et n'en a pas protégé son salarié.
  licence: Manquement de l'employeur qui, conscient du danger ou devant l'être, n'a pas pris les mesures propres à en préserver le salarié. La victime obtient une rente majorée et une réparation complémentaire.
  otherSenses: [{ domain: civil, text: "Dans les accidents de la circulation, comportement volontaire d'une exceptionnelle gravité qui, s'il est la cause exclusive de l'accident, peut priver d'indemnisation la victime non conductrice." }]
  articles: [css L452-1]
  related: [accident du travail, obligation de sécurité]
- headword: pension de réversion
  domain: labour
  minLevel: 4
  plain: Partie de la retraite d'une personne décédée versée à son veuf ou à sa veuve.
  licence: Fraction de la retraite d'un assuré décédé attribuée à son conjoint ou ex-conjoint survivant. Elle suppose un mariage et, selon les régimes, des conditions d'âge ou de ressources.
  related: [retraite]
- headword: cotisation sociale
  domain: labour
  minLevel: 3
  plain: Somme prélevée sur les revenus du travail, qui donne droit en retour à une retraite ou à des indemnités.
  licence: Versement obligatoire assis sur les revenus d'activité, qui ouvre des droits aux prestations d'un régime de protection. Cette contrepartie le distingue de l'impôt.
  contrasts: [impôt, contribution sociale généralisée]
  related: [Urssaf, prélèvements obligatoires]
- headword: régime général
  domain: labour
  minLevel: 5
  plain: Partie principale de la Sécurité sociale, qui couvre la plupart des habitants.
  licence: Organisation de base de la sécurité sociale couvrant les salariés non agricoles du privé et, désormais, les indépendants. Ses cinq branches sont la maladie, les risques professionnels, la vieillesse, la famille et l'autonomie.
  related: [sécurité sociale]
- headword: assurance maladie
  domain: labour
  minLevel: 3
  plain: Partie de la Sécurité sociale qui rembourse les consultations, les médicaments et l'hôpital.
  licence: Branche de la sécurité sociale prenant en charge les frais de santé et versant un revenu de remplacement en cas d'arrêt d'origine non professionnelle.
  related: [sécurité sociale, protection universelle maladie]
- headword: affection de longue durée
  domain: labour
  minLevel: 5
  acronym: ALD
  plain: Maladie grave ou chronique, comme le diabète, dont les soins sont mieux remboursés.
  licence: Pathologie exigeant un traitement prolongé et soumise à un régime particulier de prise en charge. Lorsqu'elle est dite exonérante, les soins qui s'y rapportent sont dispensés du ticket modérateur.
  related: [ticket modérateur]
- headword: ticket modérateur
  domain: labour
  minLevel: 4
  plain: Part du prix officiel d'un soin que la Sécurité sociale ne rembourse pas.
  licence: Fraction du tarif de base des soins laissée à la charge de l'assuré, hors dépassements d'honoraires. Elle est généralement couverte par un organisme complémentaire.
  contrasts: [tiers payant]
  related: [complémentaire santé]
- headword: allocation personnalisée d'autonomie
  domain: labour
  minLevel: 5
  acronym: APA
  plain: Aide du département pour les personnes âgées qui ne peuvent plus accomplir seules les gestes quotidiens.
  licence: Prestation départementale finançant l'aide aux personnes dépendantes d'au moins soixante ans, à domicile ou en établissement. Modulée selon les revenus, elle n'est pas récupérable sur la succession.
  related: [aide sociale]
- headword: tiers payant
  domain: labour
  minLevel: 4
  plain: Système qui évite au patient d'avancer l'argent, par exemple à la pharmacie.
  licence: Mécanisme par lequel l'organisme d'assurance règle directement le professionnel de santé, dispensant l'assuré de l'avance de tout ou partie des frais.
  contrasts: [ticket modérateur]
  related: [assurance maladie]
- headword: aide sociale
  domain: labour
  minLevel: 4
  plain: Secours que la collectivité doit aux personnes dans le besoin, même si elles n'ont jamais cotisé.
  licence: Ensemble des prestations légales non contributives accordées en raison d'un état de besoin. Subsidiaires et parfois récupérables, elles relèvent surtout du département.
  contrasts: [sécurité sociale]
  related: [revenu de solidarité active, prestation sociale]
- headword: prestations familiales
  domain: labour
  minLevel: 4
  plain: Sommes versées aux parents pour les aider à élever leurs enfants.
  licence: Allocations servies aux personnes résidant en France qui assument la charge effective et permanente d'enfants. Indépendantes de l'activité professionnelle, elles sont souvent modulées selon les ressources.
  articles: [css L511-1]
  related: [prestation sociale]
- headword: retraite par répartition
  domain: labour
  minLevel: 4
  plain: Système où les cotisations de ceux qui travaillent paient aussitôt les pensions des plus âgés.
  licence: Mode de financement dans lequel les cotisations des actifs servent immédiatement à verser les pensions en cours. Fondé sur la solidarité entre générations, il s'oppose à la capitalisation.
  related: [retraite]
- headword: retraite complémentaire
  domain: labour
  minLevel: 4
  plain: Seconde pension obligatoire, qui s'ajoute à celle de base.
  licence: Second étage obligatoire de l'assurance vieillesse, généralement calculé en points. Pour les salariés du privé, il est géré paritairement par l'Agirc-Arrco.
  related: [retraite, paritarisme]
- headword: prestation sociale
  domain: labour
  minLevel: 4
  plain: Toute somme ou tout service fourni par la collectivité face à la maladie, au chômage, à la vieillesse ou à la pauvreté.
  licence: Avantage en espèces ou en nature servi par un organisme de protection pour couvrir un risque de l'existence. Il est dit contributif lorsqu'il dépend de cotisations préalables.
  related: [prestations familiales, aide sociale, sécurité sociale]
- headword: revenu de solidarité active
  domain: labour
  minLevel: 3
  acronym: RSA
  plain: Somme minimale versée chaque mois aux personnes presque sans ressources, avec un accompagnement vers l'emploi.
  licence: Allocation différentielle garantissant un minimum de ressources au foyer, en principe dès vingt-cinq ans, et assortie d'obligations d'insertion. Elle a remplacé le RMI en 2009.
  related: [aide sociale, prime d'activité]
- headword: allocation aux adultes handicapés
  domain: labour
  minLevel: 4
  acronym: AAH
  plain: Revenu minimal versé aux personnes qu'une déficience physique ou mentale importante limite dans leur vie ou leur travail.
  licence: Minimum social attribué sous conditions de taux d'incapacité et de ressources, financé par l'État. Depuis octobre 2023, les revenus du conjoint ne sont en principe plus pris en compte.
  related: [prestation sociale]
- headword: livret ouvrier
  domain: labour
  minLevel: 5
  plain: Carnet que les travailleurs du XIXe siècle devaient présenter pour se déplacer ou changer de patron.
  licence: Ancien document de police retraçant les emplois et les dettes d'un travailleur, exigé pour toute embauche. Rétabli en 1803, il cessa d'être obligatoire en 1890.
  related: [certificat de travail]
- headword: Urssaf
  domain: labour
  minLevel: 4
  plain: Organisme qui collecte auprès des entreprises l'argent destiné à la Sécurité sociale.
  licence: Organisme privé chargé du service public de recouvrement des cotisations et contributions sociales. Il contrôle les cotisants, opère des redressements et peut délivrer des contraintes.
  related: [cotisation sociale]
- headword: plafond de la sécurité sociale
  domain: labour
  minLevel: 5
  plain: Montant de référence, revu chaque année, qui limite le salaire pris en compte pour certaines cotisations et prestations.
  licence: Valeur de référence fixée chaque année d'après l'évolution des salaires, qui borne l'assiette de certaines cotisations et sert au calcul de nombreux droits et exonérations.
  related: [cotisation sociale]
